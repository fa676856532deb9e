import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRouteDraft } from '../../context/RouteDraftContext';
import { reverseRoute } from '../../domain/routes/routeEditing';
import { SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { MessageState } from '../common/MessageState';
import { Sheet } from '../common/Sheet';
import { PointList } from './PointList';

interface PointListSheetProps {
  isOpen: boolean;
  initialPointId?: string;
  onOpenPoint: (pointId: string) => void;
  onHeightChange: (height: number) => void;
  onClose: () => void;
}

export function PointListSheet({
  initialPointId,
  onOpenPoint,
  ...sheetProps
}: PointListSheetProps): ReactElement {
  const { t } = useTranslation();
  const pointCount = useRouteDraft(state => state.geometry.points.length);
  const commitEdit = useRouteDraft(state => state.commitEdit);

  return (
    <Sheet
      {...sheetProps}
      isModal={false}
      height="52%"
      title={t('editor.list.title')}
      actions={
        <>
          {pointCount > 1 && (
            <Chip
              icon={ArrowLeftRight}
              label={t('editor.list.reverse')}
              onPress={() => commitEdit(reverseRoute)}
            />
          )}
          <Chip
            isSelected
            label={t('common.done')}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      {pointCount === 0 ? (
        <MessageState
          icon={MapPin}
          title={t('editor.list.empty.title')}
          message={t('editor.list.empty.message')}
        />
      ) : (
        <>
          <AppText variant="caption" color="mutedText" style={styles.hint}>
            {t('editor.list.hint')}
          </AppText>
          <PointList initialPointId={initialPointId} onOpen={onOpenPoint} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: spacing.xs, paddingHorizontal: SCREEN_MARGIN },
});
