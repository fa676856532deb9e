import type { HapticPattern, Haptics } from '../../services/Haptics';
import NativeWearHaptics from './specs/NativeWearHaptics';

const TICK_MS = 60;
const SHORT_MS = 140;
const LONG_MS = 450;
const ALARM_MS = 800;
const PAUSE_MS = 130;

/** Patterns differ in rhythm, because not every watch can vary the vibration's amplitude. */
const PULSE_DURATIONS_MS: Record<HapticPattern, number[]> = {
  turnLeft: [SHORT_MS, SHORT_MS],
  turnRight: [SHORT_MS, SHORT_MS, SHORT_MS],
  checkpoint: [LONG_MS],
  marker: [SHORT_MS],
  offRoute: [ALARM_MS, ALARM_MS],
  onRoute: [TICK_MS, LONG_MS],
  wrongWay: [ALARM_MS, SHORT_MS, SHORT_MS, ALARM_MS],
  finish: [TICK_MS, TICK_MS, TICK_MS, TICK_MS, ALARM_MS],
};

export const haptics: Haptics = {
  playPattern(pattern) {
    NativeWearHaptics.playWaveform(
      PULSE_DURATIONS_MS[pattern].flatMap(durationMs => [durationMs, PAUSE_MS]),
    );
  },
};
