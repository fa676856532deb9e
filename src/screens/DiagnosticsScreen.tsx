import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { useRequestConfirmation } from '../components/common/ConfirmationProvider';
import { MessageState } from '../components/common/MessageState';
import { Screen } from '../components/common/Screen';
import { ScreenFooter } from '../components/common/ScreenFooter';
import { DiagnosticsEntryList } from '../components/settings/DiagnosticsEntryList';
import { useRuntime } from '../context/RuntimeContext';
import { useSettingsStore } from '../context/SettingsContext';
import { useWriteMutation } from '../hooks/common/useWriteMutation';
import { shareDiagnostics } from '../lib/diagnostics/shareDiagnostics';
import type { PhoneScreenProps } from '../navigation/types';

export function DiagnosticsScreen({
  navigation,
}: PhoneScreenProps<'Diagnostics'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requestConfirmation = useRequestConfirmation();
  const isEnabled = useSettingsStore(
    state => state.settings.diagnosticsEnabled,
  );
  const [entries, setEntries] = useState(() =>
    runtime.diagnostics.getEntries(),
  );

  const sharing = useWriteMutation({
    operationName: 'Log export',
    mutationFn: () => shareDiagnostics(runtime),
  });
  const clearing = useWriteMutation({
    operationName: 'Log clearing',
    mutationFn: () => runtime.diagnostics.clearEntries(),
    onSuccess: () => setEntries([]),
  });

  function handleClear(): void {
    requestConfirmation({
      title: t('settings.diagnostics.confirmClear.title'),
      message: t('settings.diagnostics.confirmClear.message', {
        count: entries.length,
      }),
      confirmLabel: t('settings.diagnostics.clear'),
      onConfirm: clearing.mutate,
    });
  }

  return (
    <Screen
      title={t('settings.diagnostics.title')}
      onBack={() => navigation.goBack()}
    >
      {entries.length === 0 ? (
        <MessageState
          icon={ScrollText}
          title={t('settings.diagnostics.empty.title')}
          message={t(
            isEnabled
              ? 'settings.diagnostics.empty.message'
              : 'settings.diagnostics.disabled',
          )}
        />
      ) : (
        <>
          <DiagnosticsEntryList
            entries={entries}
            header={
              <Banner
                icon={ShieldCheck}
                tone="accent"
                message={t(
                  isEnabled
                    ? 'settings.diagnostics.explanation'
                    : 'settings.diagnostics.disabled',
                )}
              />
            }
          />
          <ScreenFooter>
            <Button
              icon={Share}
              label={t('settings.diagnostics.share')}
              isBusy={sharing.isPending}
              onPress={sharing.mutate}
              style={styles.shareButton}
            />
            <Button
              variant="destructive"
              label={t('settings.diagnostics.clear')}
              onPress={handleClear}
            />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  shareButton: { flex: 1 },
});
