import type { BackButton } from '../../src/services/BackButton';

export class FakeBackButton implements BackButton {
  private readonly handlers = new Set<() => void>();

  get isIntercepted() {
    return this.handlers.size > 0;
  }

  interceptPress(handler: () => void) {
    this.handlers.add(handler);
    return () => {
      this.handlers.delete(handler);
    };
  }

  pressBack() {
    [...this.handlers].at(-1)?.();
  }
}
