import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge';

export type SessionBadgeKind = 'best' | 'partial';

interface SessionBadgeProps {
  kind: SessionBadgeKind;
  /** Replaces the kind's own label. */
  label?: string;
}

export function SessionBadge({ kind, label }: SessionBadgeProps): ReactElement {
  const { t } = useTranslation();
  const text = label ?? t(`sessions.badges.${kind}`);
  return kind === 'best' ? (
    <Badge label={text} icon={Trophy} />
  ) : (
    <Badge label={text} tone="warning" />
  );
}
