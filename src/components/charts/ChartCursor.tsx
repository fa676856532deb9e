import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/metrics';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from '../common/AppText';
import type { ChartLayout, ChartSeries } from './chartLayout';

const DOT_SIZE = 12;
/** With one line of text. A second line extends down, over the plot. */
const TOOLTIP_HEIGHT = 30;

interface ChartCursorProps {
  series: ChartSeries[];
  layout: ChartLayout;
  sampleIndex: number;
  text: string;
}

/** A vertical line through the selected sample, with its value in a tooltip above the chart. */
export function ChartCursor({
  series,
  layout: { width, xScale, yScale },
  sampleIndex,
  text,
}: ChartCursorProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const left = xScale(series[0].samples[sampleIndex].x);
  return (
    <View aria-hidden style={styles.overlay}>
      <View style={[styles.line, { left, height: yScale.range()[0] }]} />
      {series.map(({ id, samples, color }) => {
        const { y } = samples[sampleIndex];
        return (
          y !== null && (
            <View
              key={id}
              style={[
                styles.dot,
                { backgroundColor: color, left, top: yScale(y) },
              ]}
            />
          )
        );
      })}
      {/* The spacers divide the free width, so the tooltip follows the line and never overflows. */}
      <View style={styles.tooltipRow}>
        <View style={{ flexGrow: left }} />
        <View style={styles.tooltip}>
          <AppText
            variant="captionStrong"
            color="inverseText"
            style={styles.tooltipText}
          >
            {text}
          </AppText>
        </View>
        <View style={{ flexGrow: width - left }} />
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    overlay: { inset: 0, pointerEvents: 'none', position: 'absolute' },
    line: {
      backgroundColor: colors.inverseSurface,
      marginLeft: -0.5,
      position: 'absolute',
      width: 1,
    },
    dot: {
      borderColor: colors.surface,
      borderRadius: radii.pill,
      borderWidth: 2,
      height: DOT_SIZE,
      margin: -DOT_SIZE / 2,
      position: 'absolute',
      width: DOT_SIZE,
    },
    tooltipRow: {
      flexDirection: 'row',
      left: -spacing.sm,
      position: 'absolute',
      right: -spacing.sm,
      top: -TOOLTIP_HEIGHT,
    },
    tooltip: {
      backgroundColor: colors.inverseSurface,
      borderRadius: spacing.sm,
      flexShrink: 1,
      paddingHorizontal: spacing.sm,
      paddingVertical: 6,
    },
    tooltipText: { fontVariant: ['tabular-nums'] },
  });
