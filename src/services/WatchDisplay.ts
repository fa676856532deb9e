import type { Listener, Unsubscribe } from './Emitter';

export interface WatchDisplay {
  /** Reports true on entering the dim always-on state and on each of its refreshes. */
  onAmbientChange(listener: Listener<boolean>): Unsubscribe;
  /** Reports crown or bezel rotation as a scroll distance in points. Positive scrolls down. */
  onRotaryScroll(listener: Listener<number>): Unsubscribe;
}
