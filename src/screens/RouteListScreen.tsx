import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { FloatingButton } from '../components/common/FloatingButton';
import { IconButton } from '../components/common/IconButton';
import { LoadFailedState } from '../components/common/LoadFailedState';
import { LoadingState } from '../components/common/LoadingState';
import { MessageState } from '../components/common/MessageState';
import { Screen } from '../components/common/Screen';
import { EmptyRouteList } from '../components/routes/EmptyRouteList';
import { RouteFilterBar } from '../components/routes/RouteFilterBar';
import { RouteSummaryList } from '../components/routes/RouteSummaryList';
import { useIncomingDocuments } from '../hooks/gpx/useIncomingDocuments';
import { useRouteList } from '../hooks/routes/useRouteList';
import { useSyncNotices } from '../hooks/sync/useSyncNotices';
import type { PhoneScreenProps } from '../navigation/types';

export function RouteListScreen({
  navigation,
}: PhoneScreenProps<'RouteList'>): ReactElement {
  const { t } = useTranslation();
  const { status, summaries, tags, filter, updateFilter } = useRouteList();
  // This screen is the root of the stack, so it stays mounted to receive app-wide events.
  useIncomingDocuments();
  useSyncNotices();

  const handleOpen = useCallback(
    (routeId: string) => navigation.navigate('RouteDetail', { routeId }),
    [navigation],
  );
  const handleCreate = () => navigation.navigate('RouteEditor', {});
  const handleImport = () => navigation.navigate('RouteImport', {});

  return (
    <Screen
      title={t('routes.list.title')}
      actions={
        <>
          <IconButton
            icon={FileDown}
            label={t('routes.list.importFile')}
            onPress={handleImport}
          />
          <IconButton
            icon={Settings}
            label={t('routes.list.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      {status === 'loading' && <LoadingState />}
      {status === 'failed' && (
        <LoadFailedState onRetry={summaries.reloadPages} />
      )}
      {status === 'empty' && (
        <EmptyRouteList onCreate={handleCreate} onImport={handleImport} />
      )}
      {(status === 'ready' || status === 'noMatch') && (
        <RouteFilterBar filter={filter} tags={tags} onChange={updateFilter} />
      )}
      {status === 'noMatch' && (
        <MessageState
          icon={SearchX}
          title={t('routes.list.noMatch.title')}
          message={t('routes.list.noMatch.message')}
        >
          <Button
            variant="secondary"
            label={t('routes.list.noMatch.showAll')}
            onPress={() => updateFilter({ tag: null, searchText: '' })}
          />
        </MessageState>
      )}
      {status === 'ready' && (
        <>
          <RouteSummaryList
            summaries={summaries.items}
            onOpen={handleOpen}
            onEndReached={summaries.loadNextPage}
          />
          <FloatingButton
            icon={Plus}
            label={t('routes.list.newRoute')}
            onPress={handleCreate}
          />
        </>
      )}
    </Screen>
  );
}
