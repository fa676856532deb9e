import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { useTheme } from '../../styles/theme';
import { Divider } from '../common/Divider';
import { ListRow } from '../common/ListRow';
import { SettingsSection } from './SettingsSection';

interface DataSectionProps {
  diagnosticsEnabled: boolean;
  onDiagnosticsChange: (diagnosticsEnabled: boolean) => void;
  onOpenDiagnostics: () => void;
  onOpenBackup: () => void;
}

export function DataSection({
  diagnosticsEnabled,
  onDiagnosticsChange,
  onOpenDiagnostics,
  onOpenBackup,
}: DataSectionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <SettingsSection title={t('settings.data.title')} hasRows>
      <ListRow title={t('settings.data.backup')} onPress={onOpenBackup} />
      <Divider />
      <ListRow
        title={t('settings.data.diagnostics')}
        subtitle={t('settings.data.diagnosticsHint')}
        trailing={
          <Switch
            aria-label={t('settings.data.diagnostics')}
            value={diagnosticsEnabled}
            onValueChange={onDiagnosticsChange}
            thumbColor={colors.switchThumb}
            trackColor={{ true: colors.switchTrack, false: colors.plannedLine }}
          />
        }
      />
      <Divider />
      <ListRow
        title={t('settings.diagnostics.title')}
        onPress={onOpenDiagnostics}
      />
    </SettingsSection>
  );
}
