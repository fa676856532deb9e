import RouteIcon from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SessionActionState } from '../../hooks/sessions/useSessionActions';
import { spacing } from '../../styles/metrics';
import { Button } from '../common/Button';

interface SessionActionsProps {
  actions: SessionActionState;
  canSaveAsRoute: boolean;
}

export function SessionActions({
  actions: { isExporting, startExport, confirmDeletion, openRouteConversion },
  canSaveAsRoute,
}: SessionActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      <View style={styles.row}>
        <Button
          icon={Share}
          label={t(
            isExporting
              ? 'sessions.actions.exporting'
              : 'sessions.actions.export',
          )}
          isBusy={isExporting}
          onPress={startExport}
          style={styles.exportButton}
        />
        <Button
          variant="destructive"
          label={t('common.delete')}
          isDisabled={isExporting}
          onPress={confirmDeletion}
        />
      </View>
      {canSaveAsRoute && (
        <Button
          variant="text"
          icon={RouteIcon}
          label={t('sessions.actions.saveAsRoute')}
          onPress={openRouteConversion}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  exportButton: { flex: 1 },
});
