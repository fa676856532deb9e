import type { DataSetWriter } from './DataSetWriter';
import { CONSERVATORY_LOOP } from './sampleRoutes';

/** Three Partial sessions, two on one day and one without any GPS fix. */
export async function writePartialData(writer: DataSetWriter): Promise<void> {
  writer.setClock(2, '08:00');
  const loop = await writer.addRoute(CONSERVATORY_LOOP);
  await writer.recordSession(loop, {
    flatSpeedMps: 3,
    legs: [{ endFraction: 0.3, missingSignals: ['location'] }],
  });
  writer.setClock(1, '07:15');
  await writer.recordSession(loop, {
    flatSpeedMps: 3.3,
    legs: [{ endFraction: 0.5 }],
  });
  writer.setClock(1, '18:30');
  await writer.recordSession(loop, {
    flatSpeedMps: 3.1,
    legs: [{ endFraction: 0.7 }],
  });
}
