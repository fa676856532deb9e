import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteEditor } from '../components/editor/RouteEditor';
import { RouteQueryFallback } from '../components/routes/RouteQueryFallback';
import { RouteDraftProvider } from '../context/RouteDraftContext';
import { useRuntime } from '../context/RuntimeContext';
import { useRouteQuery } from '../hooks/routes/useRouteQueries';
import { formatLocalTime } from '../i18n/dateFormats';
import { getDeviceLocalTime } from '../lib/getDeviceLocalTime';
import type { PhoneScreenProps } from '../navigation/types';

export function RouteEditorScreen({
  navigation,
  route: { params },
}: PhoneScreenProps<'RouteEditor'>): ReactElement {
  const handleClose = () => navigation.goBack();
  return params.routeId === undefined ? (
    <NewRouteEditor onClose={handleClose} />
  ) : (
    <SavedRouteEditor routeId={params.routeId} onClose={handleClose} />
  );
}

function NewRouteEditor({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const name = t('editor.defaultName', {
    date: formatLocalTime(getDeviceLocalTime(clock), 'dayMonth'),
  });
  return (
    <RouteDraftProvider
      initialDraft={{ name, tags: [], points: [], loop: false }}
    >
      <RouteEditor onClose={onClose} />
    </RouteDraftProvider>
  );
}

interface SavedRouteEditorProps {
  routeId: string;
  onClose: () => void;
}

function SavedRouteEditor({
  routeId,
  onClose,
}: SavedRouteEditorProps): ReactElement {
  const query = useRouteQuery(routeId);
  if (!query.data) {
    return <RouteQueryFallback query={query} onBack={onClose} />;
  }
  return (
    <RouteDraftProvider initialDraft={query.data}>
      <RouteEditor savedRoute={query.data} onClose={onClose} />
    </RouteDraftProvider>
  );
}
