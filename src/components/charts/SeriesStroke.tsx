import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { ChartSeries } from './chartLayout';

interface SeriesStrokeProps extends Pick<ChartSeries, 'color' | 'dashPattern'> {
  /** SVG path data. */
  path: string;
}

/** The line of a series, in a chart or in its legend. */
export function SeriesStroke({
  path,
  color,
  dashPattern,
}: SeriesStrokeProps): ReactElement {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeDasharray={dashPattern}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeWidth={2}
    />
  );
}
