import type { HapticPattern } from '../../services/Haptics';
import { haptics } from './haptics';
import NativeWearHaptics from './specs/NativeWearHaptics';

jest.mock('./specs/NativeWearHaptics', () => ({ playWaveform: jest.fn() }));

function captureWaveform(pattern: HapticPattern) {
  haptics.playPattern(pattern);
  return jest.mocked(NativeWearHaptics).playWaveform.mock.lastCall?.[0];
}

it('gives each pattern its own waveform', () => {
  const patterns = ['turnLeft', 'turnRight', 'checkpoint', 'marker', 'offRoute', 'onRoute', 'wrongWay', 'finish'] as const;

  const waveforms = patterns.map(pattern => String(captureWaveform(pattern)));

  expect(new Set(waveforms).size).toBe(patterns.length);
});

it('follows each pulse with a pause', () => {
  expect(captureWaveform('onRoute')).toEqual([60, 130, 450, 130]);
});
