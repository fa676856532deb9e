import { AccessibilityInfo } from 'react-native';

/** Turns on the system setting, so that sheets and dialogs open and close without a delay. */
export function enableReducedMotion() {
  jest
    .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
    .mockResolvedValue(true);
}
