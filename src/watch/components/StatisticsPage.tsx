import type { ReactElement } from 'react';
import { getPaceUnit } from '../../domain/units/pace';
import { useTextFormats } from '../hooks/useTextFormats';
import type {
  BestTimeGap,
  SessionFigures,
} from '../presentation/sessionFigures';
import { Figure } from './Figure';
import { FigurePair } from './FigurePair';
import { Pill } from './Pill';

interface StatisticsPageProps {
  figures: SessionFigures;
  bestTimeGap: BestTimeGap | null;
  isPaused: boolean;
}

export function StatisticsPage({
  figures: { elapsedTime, distance, pace, heartRate, remainingDistance },
  bestTimeGap,
  isPaused,
}: StatisticsPageProps): ReactElement {
  const { t, formatter } = useTextFormats();
  const paceUnit = getPaceUnit(formatter.distanceUnit);
  return (
    <>
      <Figure text={elapsedTime} size={42} maxWidth={146} />
      {isPaused && <Pill tone="warning" label={t('watch.banner.paused')} />}
      {!isPaused && bestTimeGap && (
        <Pill
          tone={bestTimeGap.isBehind ? 'error' : 'accent'}
          label={bestTimeGap.text}
        />
      )}
      <FigurePair
        cellWidth={94}
        left={{ value: distance.value, label: distance.unit }}
        right={{ value: pace.value, label: t(`common.units.pace.${paceUnit}`) }}
      />
      <FigurePair
        cellWidth={78}
        left={{ value: heartRate.value, label: t('common.units.bpm') }}
        right={{
          value: remainingDistance.value,
          label: t('watch.navigate.remaining', {
            unit: remainingDistance.unit,
          }),
        }}
      />
    </>
  );
}
