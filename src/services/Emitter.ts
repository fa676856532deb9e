export type Listener<Value = void> = (value: Value) => void;
export type Unsubscribe = () => void;

/** A synchronous event source. Its methods are bound, so they can be passed as callbacks. */
export class Emitter<Value = void> {
  private readonly listeners = new Set<Listener<Value>>();

  readonly subscribe = (listener: Listener<Value>): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  readonly emit = (value: Value): void => {
    for (const listener of [...this.listeners]) {
      listener(value);
    }
  };
}
