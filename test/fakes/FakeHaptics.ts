import type { HapticPattern, Haptics } from '../../src/services/Haptics';

export class FakeHaptics implements Haptics {
  readonly playedPatterns: HapticPattern[] = [];

  playPattern(pattern: HapticPattern) {
    this.playedPatterns.push(pattern);
  }
}
