import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../components/common/QueryFallback';
import { Screen } from '../components/common/Screen';
import { RouteConversionForm } from '../components/gpx/RouteConversionForm';
import { appendNameSuffix } from '../domain/routeConversion/routeNames';
import { useSessionRouteSource } from '../hooks/gpx/useSessionRouteSource';
import { formatLocalTime } from '../i18n/dateFormats';
import type { PhoneScreenProps } from '../navigation/types';

export function SessionToRouteScreen({
  navigation,
  route: { params },
}: PhoneScreenProps<'SessionToRoute'>): ReactElement {
  const { t } = useTranslation();
  const query = useSessionRouteSource(params.sessionId);
  const handleBack = (): void => navigation.goBack();

  if (!query.data) {
    return (
      <QueryFallback
        query={query}
        missing={{
          icon: RouteOff,
          title: t('gpx.session.noTrack.title'),
          message: t('gpx.session.noTrack.message'),
        }}
        onBack={handleBack}
      />
    );
  }

  const { source, routeName, startTime } = query.data;
  const dateSuffix = ` ${formatLocalTime(startTime, 'dayMonth')}`;
  return (
    <Screen title={t('gpx.session.title')} onBack={handleBack}>
      <RouteConversionForm
        source={source}
        origin="session"
        fallbackName={appendNameSuffix(routeName, dateSuffix)}
      />
    </Screen>
  );
}
