import type { LucideIcon } from 'lucide-react-native';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { RouteActions } from '../../hooks/routes/useRouteActions';
import type { RouteDetail } from '../../lib/routes/loadRouteDetail';
import type { ColorName } from '../../styles/colors';
import { SCREEN_MARGIN } from '../../styles/metrics';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { TextButton } from '../common/TextButton';

interface RouteActionSheetProps {
  isOpen: boolean;
  detail: RouteDetail;
  actions: RouteActions;
  onClose: () => void;
}

export function RouteActionSheet({
  isOpen,
  detail,
  actions,
  onClose,
}: RouteActionSheetProps): ReactElement {
  const { t } = useTranslation();

  function renderAction(
    icon: LucideIcon,
    title: string,
    runAction: () => void,
    color?: ColorName,
  ): ReactElement {
    return (
      <ListRow
        leading={<Icon icon={icon} color={color} />}
        title={title}
        titleColor={color}
        trailing={null}
        onPress={() => {
          onClose();
          runAction();
        }}
      />
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={detail.route.name}
      actions={<TextButton label={t('common.close')} onPress={onClose} />}
      onClose={onClose}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.rows}
      >
        {renderAction(
          Copy,
          t('routes.detail.duplicate'),
          actions.startDuplication,
        )}
        {renderAction(Share, t('routes.detail.exportGpx'), actions.startExport)}
        {detail.watchStatus !== 'notSent' &&
          renderAction(
            CircleMinus,
            t('routes.detail.removeFromWatch'),
            actions.startWatchRemoval,
          )}
        {renderAction(
          Trash,
          t('routes.detail.deleteRoute'),
          actions.confirmDeletion,
          'errorText',
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: SCREEN_MARGIN },
});
