import { useEffect, useState, type ReactElement } from 'react';
import type { HapticPattern } from '../../src/services/Haptics';
import type { Devices } from '../services/createDevices';
import { ControlCard } from './controls';

const MAX_ENTRY_COUNT = 100;
const PATTERN_LABELS: Record<HapticPattern, string> = {
  turnLeft: 'Turn left',
  turnRight: 'Turn right',
  checkpoint: 'Checkpoint',
  marker: 'Marker',
  offRoute: 'Off route',
  onRoute: 'Back on route',
  wrongWay: 'Wrong way',
  finish: 'Finish',
};

interface HapticEntry {
  id: string;
  label: string;
  time: string;
}

export function HapticsList({ watch }: Pick<Devices, 'watch'>): ReactElement {
  const [entries, setEntries] = useState<HapticEntry[]>([]);

  useEffect(
    () =>
      watch.playedHaptics.subscribe(pattern => {
        const entry = {
          id: watch.createId(),
          label: PATTERN_LABELS[pattern],
          time: new Date(watch.clock.getEpochMs()).toLocaleTimeString(),
        };
        setEntries(previous => [entry, ...previous].slice(0, MAX_ENTRY_COUNT));
      }),
    [watch],
  );

  return (
    <section aria-label="Haptics" className="haptics">
      <ControlCard title="Haptics">
        {entries.length === 0 ? (
          <p>The watch’s vibrations appear here.</p>
        ) : (
          <ol>
            {entries.map(({ id, label, time }) => (
              <li key={id}>
                {label} <time>{time}</time>
              </li>
            ))}
          </ol>
        )}
      </ControlCard>
    </section>
  );
}
