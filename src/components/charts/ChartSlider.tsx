import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
} from 'react-native-gesture-handler';
import { findNearestSampleIndex } from '../../domain/charts/chartSamples';
import { clamp } from '../../domain/geometry/clamp';
import { spacing } from '../../styles/metrics';
import { ChartCursor } from './ChartCursor';
import {
  CHART_HEIGHT,
  type ChartLayout,
  type ChartSeries,
} from './chartLayout';

/** A touch that first moves this far horizontally is a drag; vertically, it scrolls the screen. */
const DRAG_THRESHOLD = 8;
const HOLD_DURATION_MS = 250;
const SCREEN_READER_STEP_COUNT = 20;
const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartSliderProps {
  label: string;
  summary: ReactNode;
  series: ChartSeries[];
  layout: ChartLayout;
  describeSample: (sampleIndex: number) => string;
  onSelect: (sampleIndex: number | null) => void;
}

/** Covers a plot and selects one of its samples. The selection re-renders nothing outside it. */
export function ChartSlider({
  label,
  summary,
  series,
  layout,
  describeSample,
  onSelect,
}: ChartSliderProps): ReactElement {
  const [{ id, samples }] = series;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const clampIndex = (index: number): number =>
    clamp(index, 0, samples.length - 1);
  // A screen reader's selection can outlast the samples, as when the route is edited.
  const sampleIndex = clampIndex(selectedIndex ?? 0);

  function selectSample(index: number | null): void {
    setSelectedIndex(index);
    onSelect(index);
  }

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const stepSize = Math.ceil(samples.length / SCREEN_READER_STEP_COUNT);
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    selectSample(clampIndex(sampleIndex + direction * stepSize));
  }

  const gesture = useSliderGesture(
    `${id}-chart-drag`,
    ({ x }) =>
      selectSample(findNearestSampleIndex(samples, layout.xScale.invert(x))),
    () => selectSample(null),
  );

  const text = describeSample(sampleIndex);
  return (
    <>
      <View
        style={[styles.summary, selectedIndex !== null && styles.hiddenSummary]}
      >
        {summary}
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={text}
          accessibilityActions={SCREEN_READER_ACTIONS}
          onAccessibilityAction={handleAction}
          style={styles.slider}
        >
          {selectedIndex !== null && (
            <ChartCursor
              series={series}
              layout={layout}
              sampleIndex={sampleIndex}
              text={text}
            />
          )}
        </View>
      </GestureDetector>
    </>
  );
}

/** Starts with a horizontal drag, or with a touch that is held still. */
function useSliderGesture(
  testID: string,
  onMove: (touch: { x: number }) => void,
  onRelease: () => void,
): ReturnType<typeof useCompetingGestures> {
  const callbacks = {
    onActivate: onMove,
    onUpdate: onMove,
    onDeactivate: onRelease,
  };
  return useCompetingGestures(
    usePanGesture({
      ...callbacks,
      testID,
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    }),
    usePanGesture({ ...callbacks, activateAfterLongPress: HOLD_DURATION_MS }),
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.sm },
  hiddenSummary: { opacity: 0 },
  slider: { height: CHART_HEIGHT },
});
