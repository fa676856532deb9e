import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { DataSection } from '../components/settings/DataSection';
import { SettingsSection } from '../components/settings/SettingsSection';
import { WatchSection } from '../components/settings/WatchSection';
import { useSettingsStore } from '../context/SettingsContext';
import { THEME_PREFERENCES } from '../domain/settings/types';
import { DISTANCE_UNITS } from '../domain/units/distance';
import { useWriteMutation } from '../hooks/common/useWriteMutation';
import type { PhoneScreenProps } from '../navigation/types';

export function SettingsScreen({
  navigation,
}: PhoneScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const storedSettings = useSettingsStore(state => state.settings);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const update = useWriteMutation({
    operationName: 'Settings save',
    mutationFn: updateSettings,
    allowsOverlap: true,
  });
  // A control shows its new value during the write, and returns to the stored one on failure.
  const settings = update.isPending
    ? { ...storedSettings, ...update.variables }
    : storedSettings;

  return (
    <Screen title={t('settings.title')} onBack={() => navigation.goBack()}>
      <ScreenScrollView>
        <WatchSection />
        <SettingsSection title={t('settings.unit.title')}>
          <SegmentedControl
            label={t('settings.unit.title')}
            options={DISTANCE_UNITS.map(value => ({
              value,
              label: t(`settings.unit.${value}`),
            }))}
            value={settings.unit}
            onChange={unit => update.mutate({ unit })}
          />
        </SettingsSection>
        <SettingsSection title={t('settings.appearance.title')}>
          <SegmentedControl
            label={t('settings.appearance.title')}
            options={THEME_PREFERENCES.map(value => ({
              value,
              label: t(`settings.appearance.${value}`),
            }))}
            value={settings.themePreference}
            onChange={themePreference => update.mutate({ themePreference })}
          />
        </SettingsSection>
        <DataSection
          diagnosticsEnabled={settings.diagnosticsEnabled}
          onDiagnosticsChange={diagnosticsEnabled =>
            update.mutate({ diagnosticsEnabled })
          }
          onOpenDiagnostics={() => navigation.navigate('Diagnostics')}
          onOpenBackup={() => navigation.navigate('Backup')}
        />
        <SettingsSection hasRows>
          <ListRow
            title={t('settings.about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </SettingsSection>
      </ScreenScrollView>
    </Screen>
  );
}
