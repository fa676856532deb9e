import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type AccessibilityActionEvent,
} from 'react-native';
import { getPointTitle } from '../../i18n/pointTitles';
import { useQuantityFormatter } from '../../i18n/useQuantityFormatter';
import { SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { PressableSurface } from '../common/PressableSurface';
import { PointGlyph } from '../map/PointGlyph';
import { describePoint, type ListedPoint } from './describePoint';
import { POINT_ROW_HEIGHT } from './editorMetrics';

interface PointRowProps extends ListedPoint {
  index: number;
  isLast: boolean;
  /** The number of rows by which it is shifted while another row is dragged. */
  shiftCount: number;
  isDragged: boolean;
  onOpen: (pointId: string) => void;
  onDelete: (pointId: string) => void;
  onReorder: (fromIndex: number, toIndex: number) => void;
}

export const PointRow = memo(
  ({
    index,
    isLast,
    shiftCount,
    isDragged,
    onOpen,
    onDelete,
    onReorder,
    ...listedPoint
  }: PointRowProps): ReactElement => {
    const { t } = useTranslation();
    const pointId = listedPoint.point.id;
    const actions = [
      index > 0 && { name: 'moveUp', label: t('editor.list.moveUp') },
      !isLast && { name: 'moveDown', label: t('editor.list.moveDown') },
      { name: 'delete', label: t('common.delete') },
    ].filter(action => action !== false);

    function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
      if (nativeEvent.actionName === 'delete') {
        onDelete(pointId);
        return;
      }
      const toIndex = index + (nativeEvent.actionName === 'moveUp' ? -1 : 1);
      onReorder(index, toIndex);
      AccessibilityInfo.announceForAccessibility(
        t('editor.list.moved', { position: toIndex + 1 }),
      );
    }

    return (
      <PressableSurface
        accessibilityActions={actions}
        onAccessibilityAction={handleAction}
        onPress={() => onOpen(pointId)}
        onLongPress={() => onDelete(pointId)}
        style={[
          styles.row,
          isDragged && styles.hiddenRow,
          { transform: [{ translateY: shiftCount * POINT_ROW_HEIGHT }] },
        ]}
      >
        <PointRowContent {...listedPoint} />
        {!isLast && <Divider />}
      </PressableSurface>
    );
  },
);

export const PointRowContent = memo(
  (listedPoint: ListedPoint): ReactElement => {
    const { t } = useTranslation();
    const description = describePoint(t, useQuantityFormatter(), listedPoint);
    const { point, role } = listedPoint;
    return (
      <View style={styles.content}>
        <View aria-hidden style={styles.glyph}>
          <PointGlyph role={role} emoji={point.emoji} />
        </View>
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {getPointTitle(t, point.label, role)}
          </AppText>
          {description !== '' && (
            <AppText variant="caption" color="mutedText" numberOfLines={1}>
              {description}
            </AppText>
          )}
        </View>
        <Icon icon={GripVertical} color="mutedText" />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: { height: POINT_ROW_HEIGHT, paddingHorizontal: SCREEN_MARGIN },
  hiddenRow: { opacity: 0 },
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
  },
  glyph: { alignItems: 'center', width: 32 },
  texts: { flex: 1 },
});
