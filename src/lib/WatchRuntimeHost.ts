import type { WatchServices } from '../services/AppServices';
import { Emitter } from '../services/Emitter';
import { startWatchRuntime, type WatchRuntime } from './watchRuntime';

export type WatchStartup =
  | { status: 'starting' }
  | { status: 'ready'; runtime: WatchRuntime }
  | { status: 'failed'; error: unknown };

/**
 * Owns the runtime for the life of the process. Wear OS can destroy the activity, and the React
 * tree with it, while a session continues, so the entry point starts a host and the UI attaches.
 */
export class WatchRuntimeHost {
  static start(services: WatchServices): WatchRuntimeHost {
    return new WatchRuntimeHost(services);
  }

  private startup: WatchStartup = { status: 'starting' };
  private pendingStartup: Promise<void>;
  private readonly changes = new Emitter();

  readonly onStartupChange = this.changes.subscribe;

  private constructor(private readonly services: WatchServices) {
    this.pendingStartup = this.runStartup();
  }

  readonly getStartup = (): WatchStartup => this.startup;

  readonly retryStartup = (): void => {
    if (this.startup.status === 'failed') {
      this.setStartup({ status: 'starting' });
      this.pendingStartup = this.runStartup();
    }
  };

  async stopRuntime(): Promise<void> {
    await this.pendingStartup;
    if (this.startup.status === 'ready') {
      await this.startup.runtime.stopRuntime();
    }
  }

  private runStartup(): Promise<void> {
    return startWatchRuntime(this.services).then(
      runtime => this.setStartup({ status: 'ready', runtime }),
      (error: unknown) => this.setStartup({ status: 'failed', error }),
    );
  }

  private setStartup(startup: WatchStartup): void {
    this.startup = startup;
    this.changes.emit();
  }
}
