import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapCursorDot } from '../components/charts/MapCursorDot';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { SheetBackground } from '../components/common/SheetBackground';
import { MapDetailLayout } from '../components/map/MapDetailLayout';
import { RouteOverlay } from '../components/map/RouteOverlay';
import { RouteActionSheet } from '../components/routes/RouteActionSheet';
import { RouteOverview } from '../components/routes/RouteOverview';
import { RouteQueryFallback } from '../components/routes/RouteQueryFallback';
import { RouteSessionList } from '../components/routes/RouteSessionList';
import { useRouteActions } from '../hooks/routes/useRouteActions';
import { useRouteDetailQuery } from '../hooks/routes/useRouteQueries';
import type { RouteDetail } from '../lib/routes/loadRouteDetail';
import type { PhoneScreenProps } from '../navigation/types';
import { createMapCursorStore } from '../stores/mapCursorStore';

type RouteDetailScreenProps = PhoneScreenProps<'RouteDetail'>;

export function RouteDetailScreen({
  navigation,
  route: { params },
}: RouteDetailScreenProps): ReactElement {
  const query = useRouteDetailQuery(params.routeId);
  if (!query.data) {
    return (
      <RouteQueryFallback query={query} onBack={() => navigation.goBack()} />
    );
  }
  return (
    <LoadedRouteDetail
      key={params.routeId}
      detail={query.data}
      navigation={navigation}
    />
  );
}

interface LoadedRouteDetailProps extends Pick<
  RouteDetailScreenProps,
  'navigation'
> {
  detail: RouteDetail;
}

function LoadedRouteDetail({
  detail,
  navigation,
}: LoadedRouteDetailProps): ReactElement {
  const { t } = useTranslation();
  const { route } = detail;
  const actions = useRouteActions(detail);
  const [mapCursor] = useState(createMapCursorStore);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const handleOpenSession = useCallback(
    (sessionId: string) => navigation.navigate('SessionDetail', { sessionId }),
    [navigation],
  );

  return (
    <>
      <SheetBackground isCovered={isMenuOpen}>
        <MapDetailLayout
          fitPositions={route.points}
          mapContent={
            <>
              <RouteOverlay route={route} />
              <MapCursorDot mapCursor={mapCursor} />
            </>
          }
          actions={
            <IconButton
              isFloating
              icon={Ellipsis}
              label={t('routes.detail.moreActions')}
              onPress={() => setIsMenuOpen(true)}
            />
          }
          onBack={() => navigation.goBack()}
        >
          <RouteSessionList
            detail={detail}
            header={
              <RouteOverview
                detail={detail}
                mapCursor={mapCursor}
                onEdit={() =>
                  navigation.navigate('RouteEditor', { routeId: route.id })
                }
              />
            }
            footer={
              <Button
                variant="destructiveText"
                icon={Trash}
                label={t('routes.detail.deleteRoute')}
                onPress={actions.confirmDeletion}
              />
            }
            onOpen={handleOpenSession}
            onCompare={sessionIds =>
              navigation.navigate('Compare', { sessionIds })
            }
          />
        </MapDetailLayout>
      </SheetBackground>
      <RouteActionSheet
        isOpen={isMenuOpen}
        detail={detail}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
