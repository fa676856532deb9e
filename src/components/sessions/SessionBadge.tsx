import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge';

export type SessionBadgeKind = 'best' | 'partial';

export function SessionBadge({
  kind,
}: {
  kind: SessionBadgeKind;
}): ReactElement {
  const { t } = useTranslation();
  const label = t(`sessions.badges.${kind}`);
  return kind === 'best' ? (
    <Badge label={label} icon={Trophy} />
  ) : (
    <Badge label={label} tone="warning" />
  );
}
