import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { MessageState } from '../common/MessageState';
import { RouteIllustration } from './RouteIllustration';

interface EmptyRouteListProps {
  onCreate: () => void;
  onImport: () => void;
}

export function EmptyRouteList({
  onCreate,
  onImport,
}: EmptyRouteListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageState
      illustration={<RouteIllustration />}
      title={t('routes.list.empty.title')}
      message={t('routes.list.empty.message')}
    >
      <Button
        icon={Plus}
        label={t('routes.list.newRoute')}
        onPress={onCreate}
      />
      <Button
        variant="secondary"
        label={t('routes.list.importGpx')}
        onPress={onImport}
      />
    </MessageState>
  );
}
