import type { Unsubscribe } from './Emitter';

/** Android's system back action. */
export interface BackButton {
  /** While subscribed, the newest `handler` receives the action in place of the navigator. */
  interceptPress(handler: () => void): Unsubscribe;
}
