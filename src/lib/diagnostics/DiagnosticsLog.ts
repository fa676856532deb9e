import { readProperty, writeProperty } from '../../database/propertyRepository';
import { readSettings } from '../../database/settingsRepository';
import type { Clock } from '../../services/Clock';
import type { SqlExecutor } from '../../services/SqlConnection';
import { describeError } from './describeError';

const MAX_LOG_ENTRY_COUNT = 200;
const PROPERTY_NAME = 'diagnosticsLog';

export interface DiagnosticsEntry {
  loggedAt: string;
  event: string;
  cause: string | null;
}

/**
 * A bounded local log. Entries are also held in memory, so the cause of a failed write survives
 * a full disk and is stored with the next entry.
 */
export class DiagnosticsLog {
  static async load(
    database: SqlExecutor,
    clock: Clock,
  ): Promise<DiagnosticsLog> {
    const entries = await readProperty<DiagnosticsEntry[]>(
      database,
      PROPERTY_NAME,
    );
    const { diagnosticsEnabled } = await readSettings(database);
    return new DiagnosticsLog(
      database,
      clock,
      entries ?? [],
      diagnosticsEnabled,
    );
  }

  private constructor(
    private readonly database: SqlExecutor,
    private readonly clock: Clock,
    private entries: DiagnosticsEntry[],
    private isEnabled: boolean,
  ) {}

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }

  /** `event` is a constant phrase, such as "Route save failed". It never includes user data. */
  logEvent(event: string, error?: unknown): void {
    if (!this.isEnabled) {
      return;
    }
    const entry = {
      loggedAt: new Date(this.clock.getEpochMs()).toISOString(),
      event,
      cause: error === undefined ? null : describeError(error),
    };
    this.entries = [...this.entries, entry].slice(-MAX_LOG_ENTRY_COUNT);
    writeProperty(this.database, PROPERTY_NAME, this.entries).catch(
      () => undefined,
    );
  }

  /** Oldest first. */
  getEntries(): readonly DiagnosticsEntry[] {
    return this.entries;
  }

  async clearEntries(): Promise<void> {
    await writeProperty(this.database, PROPERTY_NAME, []);
    this.entries = [];
  }
}
