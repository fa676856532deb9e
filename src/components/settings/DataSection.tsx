import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../common/Divider';
import { ListRow } from '../common/ListRow';
import { SettingsSection } from './SettingsSection';
import { SwitchRow } from './SwitchRow';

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
  return (
    <SettingsSection title={t('settings.data.title')} hasRows>
      <ListRow title={t('settings.data.backup')} onPress={onOpenBackup} />
      <Divider />
      <SwitchRow
        title={t('settings.data.diagnostics')}
        subtitle={t('settings.data.diagnosticsHint')}
        isOn={diagnosticsEnabled}
        onChange={onDiagnosticsChange}
      />
      <Divider />
      <ListRow
        title={t('settings.diagnostics.title')}
        onPress={onOpenDiagnostics}
      />
    </SettingsSection>
  );
}
