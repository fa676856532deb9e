import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PagedQuery } from '../../hooks/common/usePagedQuery';
import { spacing } from '../../styles/metrics';
import { Card } from '../common/Card';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';
import { LoadFailedState } from '../common/LoadFailedState';
import { LoadingState } from '../common/LoadingState';

/** Fills the Sessions list while it has no rows: loading, failed or empty. */
export function EmptySessionList({
  query,
}: {
  query: PagedQuery<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  if (query.status === 'pending') {
    return <LoadingState />;
  }
  if (query.status === 'error') {
    return <LoadFailedState onRetry={query.reloadPages} />;
  }
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconDisc icon={Timer} />}
        title={t('routes.sessionList.empty.title')}
        subtitle={t('routes.sessionList.empty.message')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
