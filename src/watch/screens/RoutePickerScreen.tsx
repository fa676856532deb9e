import Check from 'lucide-react-native/icons/check';
import RouteIcon from 'lucide-react-native/icons/route';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { LoadingState } from '../../components/common/LoadingState';
import { listWatchRouteSummaries } from '../../database/watch/watchRouteRepository';
import { countWaitingSessions } from '../../database/watch/watchSessionRepository';
import type { WatchRouteSummary } from '../../domain/recording/watchRoute';
import { CurvedList } from '../components/CurvedList';
import { Pill } from '../components/Pill';
import { RouteRow } from '../components/RouteRow';
import { ScrollingScreen } from '../components/ScrollingScreen';
import { WatchText } from '../components/WatchText';
import { useFace } from '../hooks/useFace';
import { useStoredValue } from '../hooks/useStoredValue';
import { StartScreen } from './StartScreen';

const RELOAD_DELAY_PER_ROUTE_MS = 3;

export function RoutePickerScreen({
  hasJustSaved,
}: {
  hasJustSaved: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { scaleSize } = useFace();
  const routes = useStoredValue(listWatchRouteSummaries, getReloadDelayMs);
  const waitingCount = useStoredValue(countWaitingSessions);
  const [selectedRouteId, setSelectedRouteId] = useState<string | null>(null);

  if (routes === undefined || waitingCount === undefined) {
    return <LoadingState />;
  }
  const selectedRoute = routes.find(route => route.id === selectedRouteId);
  const transferStatus = (waitingCount > 0 || hasJustSaved) && (
    <TransferStatus waitingCount={waitingCount} />
  );
  if (routes.length === 0) {
    return (
      <ScrollingScreen>
        <Icon icon={RouteIcon} color="primary" size={scaleSize(42)} />
        <WatchText
          variant="heading"
          style={{ marginVertical: scaleSize(5), maxWidth: scaleSize(156) }}
        >
          {t('watch.picker.empty')}
        </WatchText>
        {transferStatus}
      </ScrollingScreen>
    );
  }
  return (
    <>
      <CurvedList
        isHidden={selectedRoute !== undefined}
        items={routes}
        getItemKey={route => route.id}
        renderRow={route => (
          <RouteRow
            route={route}
            onPress={() => setSelectedRouteId(route.id)}
          />
        )}
        header={
          <>
            <WatchText variant="title" role="heading">
              {t('watch.picker.title')}
            </WatchText>
            {transferStatus}
          </>
        }
      />
      {selectedRoute && (
        <View style={StyleSheet.absoluteFill}>
          <StartScreen
            route={selectedRoute}
            onBack={() => setSelectedRouteId(null)}
          />
        </View>
      )}
    </>
  );
}

/** A resync commits once for each route, so reloading after each commit would take quadratic time. */
function getReloadDelayMs(routes: WatchRouteSummary[]): number {
  return routes.length * RELOAD_DELAY_PER_ROUTE_MS;
}

function TransferStatus({
  waitingCount,
}: {
  waitingCount: number;
}): ReactElement {
  const { t } = useTranslation();
  return waitingCount === 0 ? (
    <Pill tone="accent" icon={Check} label={t('watch.picker.sent')} />
  ) : (
    <Pill
      tone="warning"
      icon={Smartphone}
      label={t('watch.picker.waitingCount', { count: waitingCount })}
    />
  );
}
