import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Animated, FlatList, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useRouteDraft } from '../../context/RouteDraftContext';
import { planPath } from '../../domain/guidance/guidancePlan';
import { assignPointRoles } from '../../domain/routes/pointRoles';
import { reorderPoint } from '../../domain/routes/routeEditing';
import type { RouteGeometry } from '../../domain/routes/types';
import { usePointActions } from '../../hooks/editor/usePointActions';
import { radii, SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { getFloatingSurface } from '../../styles/surfaces';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import type { ListedPoint } from './describePoint';
import { POINT_ROW_HEIGHT } from './editorMetrics';
import { PointRow, PointRowContent } from './PointRow';
import { getShiftCount } from './rowDragGeometry';
import { useRowReordering } from './useRowReordering';

/** The rows that are shown above the initial point. */
const LEADING_ROW_COUNT = 2;
/** Enough rows to overflow the sheet on any screen. */
const SCROLLABLE_ROW_COUNT = 10;

interface PointListProps {
  /** The list opens scrolled to this point. */
  initialPointId?: string;
  onOpen: (pointId: string) => void;
}

export function PointList({
  initialPointId,
  onOpen,
}: PointListProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const geometry = useRouteDraft(state => state.geometry);
  const commitEdit = useRouteDraft(state => state.commitEdit);
  const { deletePoint } = usePointActions();
  const items = useMemo(() => listPoints(geometry), [geometry]);
  const handleReorder = useCallback(
    (fromIndex: number, toIndex: number) =>
      commitEdit(route => reorderPoint(route, fromIndex, toIndex)),
    [commitEdit],
  );
  const { gesture, drag, draggedRowTop, listProps } = useRowReordering(
    items.length,
    handleReorder,
  );
  const [initialIndex] = useState(() => getScrollIndex(items, initialPointId));

  return (
    <View style={styles.container}>
      <FlatList
        {...listProps}
        data={items}
        windowSize={5}
        initialScrollIndex={Math.min(initialIndex, items.length - 1)}
        keyExtractor={({ point }: ListedPoint) => point.id}
        getItemLayout={(_, index) => ({
          index,
          length: POINT_ROW_HEIGHT,
          offset: index * POINT_ROW_HEIGHT,
        })}
        renderItem={({ item, index }) => (
          <PointRow
            {...item}
            index={index}
            isLast={index === items.length - 1}
            isDragged={index === drag?.fromIndex}
            shiftCount={drag ? getShiftCount(drag, index) : 0}
            onOpen={onOpen}
            onDelete={deletePoint}
            onReorder={handleReorder}
          />
        )}
      />
      {drag && (
        <Animated.View
          style={[
            styles.draggedRow,
            { transform: [{ translateY: draggedRowTop }] },
          ]}
        >
          <PointRowContent {...items[drag.fromIndex]} />
        </Animated.View>
      )}
      {/* One detector covers every handle: a row's own would unmount when the row scrolls away. */}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.handleColumn} />
      </GestureDetector>
    </View>
  );
}

function listPoints(route: RouteGeometry): ListedPoint[] {
  const roles = assignPointRoles(route);
  const path = planPath(route);
  return route.points.map((point, index) => ({
    point,
    role: roles[index],
    path,
  }));
}

/** A FlatList that is too short to scroll never renders the rows before its initial index. */
function getScrollIndex(items: ListedPoint[], pointId?: string): number {
  const index = items.findIndex(({ point }) => point.id === pointId);
  return items.length < SCROLLABLE_ROW_COUNT
    ? 0
    : Math.max(0, index - LEADING_ROW_COUNT);
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    container: { flex: 1 },
    draggedRow: {
      ...getFloatingSurface(theme),
      borderColor: theme.colors.accentText,
      borderRadius: radii.card,
      height: POINT_ROW_HEIGHT,
      left: spacing.sm,
      paddingHorizontal: SCREEN_MARGIN - spacing.sm,
      position: 'absolute',
      right: spacing.sm,
      top: 0,
    },
    handleColumn: {
      bottom: 0,
      position: 'absolute',
      right: 0,
      top: 0,
      width: 56,
    },
  });
