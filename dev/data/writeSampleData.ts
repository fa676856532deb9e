import { addElevations } from './addElevations';
import type { DataSetWriter } from './DataSetWriter';
import {
  BUENA_VISTA_CLIMB,
  CONSERVATORY_LOOP,
  PANHANDLE_TEMPO,
  SUTRO_FOREST_TRAIL,
} from './sampleRoutes';

/** The first version of the loop turned back north of this latitude. */
const FIRST_VERSION_MIN_LAT = 37.768;

export async function writeSampleData(writer: DataSetWriter): Promise<void> {
  writer.setClock(30, '19:30');
  await writer.addRoute(PANHANDLE_TEMPO);
  writer.setClock(26, '20:10');
  const trail = await writer.addRoute(SUTRO_FOREST_TRAIL);
  writer.setClock(22, '18:45');
  const climb = await writer.addRoute(addElevations(BUENA_VISTA_CLIMB));
  const loop = await writer.addRoute({
    ...CONSERVATORY_LOOP,
    points: CONSERVATORY_LOOP.points.filter(
      ({ lat }) => lat > FIRST_VERSION_MIN_LAT,
    ),
  });

  writer.setClock(20, '09:05');
  await writer.recordSession(loop, {
    flatSpeedMps: 2.8,
    legs: [{ endFraction: 1, missingSignals: ['heartRate', 'elevation'] }],
  });
  writer.setClock(14, '10:20');
  await writer.recordSession(trail, {
    flatSpeedMps: 2.2,
    legs: [
      { endFraction: 0.45 },
      { endFraction: 0.52, isPaused: true },
      { endFraction: 0.7 },
      { endFraction: 0.78, missingSignals: ['heartRate'] },
      { endFraction: 1 },
    ],
  });
  writer.setClock(12, '17:40');
  await writer.recordSession(climb, {
    flatSpeedMps: 3,
    legs: [{ endFraction: 0.6 }],
  });
  writer.setClock(11, '21:00');
  await writer.editRoute(loop, CONSERVATORY_LOOP);

  writer.setClock(10, '07:31');
  await writer.recordSession(loop, { flatSpeedMps: 3.2 });
  writer.setClock(5, '18:02');
  await writer.recordSession(loop, { flatSpeedMps: 3.38 });
  writer.setClock(3, '07:48');
  await writer.recordSession(climb, { flatSpeedMps: 3.2 });
  writer.setClock(1, '07:12');
  await writer.recordSession(loop, { flatSpeedMps: 3.52 });
}
