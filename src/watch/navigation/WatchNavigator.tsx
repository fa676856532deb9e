import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LoadingState } from '../../components/common/LoadingState';
import { readSettings } from '../../database/settingsRepository';
import type { DistanceUnit } from '../../domain/units/distance';
import { UnitContext } from '../../i18n/useQuantityFormatter';
import type { SqlExecutor } from '../../services/SqlConnection';
import { useIsAmbient } from '../hooks/useIsAmbient';
import { useSessionSnapshot } from '../hooks/useSessionSnapshot';
import { useStoredValue } from '../hooks/useStoredValue';
import { useWatchRuntime } from '../hooks/useWatchRuntime';
import { selectSessionScreen } from '../presentation/watchScreen';
import { MessageScreen } from '../screens/MessageScreen';
import { NavigateScreen } from '../screens/NavigateScreen';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { RoutePickerScreen } from '../screens/RoutePickerScreen';
import { SummaryScreen } from '../screens/SummaryScreen';

/** The screen follows from the recorder's state, so a new activity opens where the session is. */
export function WatchNavigator(): ReactElement {
  const snapshot = useSessionSnapshot();
  const isAmbient = useIsAmbient();
  const unit = useStoredValue(readUnit);
  const [hasJustSaved, setHasJustSaved] = useState(false);

  function renderScreen(): ReactElement {
    if (snapshot === null) {
      return <IdleScreen hasJustSaved={hasJustSaved} />;
    }
    switch (selectSessionScreen(snapshot)) {
      case 'navigate':
        return <NavigateScreen snapshot={snapshot} isAmbient={isAmbient} />;
      case 'recovery':
        return <RecoveryScreen snapshot={snapshot} />;
      case 'summary':
        return <SummaryScreen snapshot={snapshot} onClose={setHasJustSaved} />;
    }
  }

  if (unit === undefined) {
    return <LoadingState />;
  }
  return (
    <UnitContext value={unit}>
      <View style={[styles.screen, isAmbient && styles.dimmed]}>
        {renderScreen()}
      </View>
    </UnitContext>
  );
}

/** A sync notice waits until no session is open. */
function IdleScreen({ hasJustSaved }: { hasJustSaved: boolean }): ReactElement {
  const { t } = useTranslation();
  const { syncNoticeStore } = useWatchRuntime();
  const noticeType = useStore(syncNoticeStore, state => state.notice?.type);

  return noticeType === 'updateRequired' || noticeType === 'storageFull' ? (
    <MessageScreen
      messageName={noticeType}
      actionLabel={t('watch.ok')}
      onAction={() => syncNoticeStore.setState({ notice: null })}
    />
  ) : (
    <RoutePickerScreen hasJustSaved={hasJustSaved} />
  );
}

async function readUnit(executor: SqlExecutor): Promise<DistanceUnit> {
  return (await readSettings(executor)).unit;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  dimmed: { opacity: 0.6 },
});
