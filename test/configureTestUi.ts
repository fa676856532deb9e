import { AccessibilityInfo } from 'react-native';

/** Makes rendering independent of the machine's speed. Call it before the first render. */
export function configureTestUi() {
  // Lists and toasts update on timeouts, which must fire only while a test waits for updates.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  // With this system setting, sheets and dialogs open and close without a delay.
  jest
    .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
    .mockResolvedValue(true);
}
