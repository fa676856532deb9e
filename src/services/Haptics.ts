export type HapticPattern =
  | 'turnLeft'
  | 'turnRight'
  | 'checkpoint'
  | 'marker'
  | 'offRoute'
  | 'onRoute'
  | 'wrongWay'
  | 'finish';

export interface Haptics {
  playPattern(pattern: HapticPattern): void;
}
