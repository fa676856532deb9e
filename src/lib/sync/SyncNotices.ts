import {
  Emitter,
  type Listener,
  type Unsubscribe,
} from '../../services/Emitter';
import type { SyncNotice } from './types';

/** Buffers notices until the first subscription, because the inbox is read before the UI mounts. */
export class SyncNotices {
  private readonly emitter = new Emitter<SyncNotice>();
  private readonly emittedKeys = new Set<string>();
  private bufferedNotices: SyncNotice[] | null = [];

  readonly subscribe = (listener: Listener<SyncNotice>): Unsubscribe => {
    this.bufferedNotices?.forEach(notice => listener(notice));
    this.bufferedNotices = null;
    return this.emitter.subscribe(listener);
  };

  emitNotice(notice: SyncNotice): void {
    this.bufferedNotices?.push(notice);
    this.emitter.emit(notice);
  }

  /** Emits once for each `key`, so that the other device's retries do not repeat a notice. */
  emitNoticeOnce(key: string, notice: SyncNotice): void {
    if (!this.emittedKeys.has(key)) {
      this.emittedKeys.add(key);
      this.emitNotice(notice);
    }
  }
}
