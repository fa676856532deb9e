import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_COMPARED_SESSION_COUNT } from '../../domain/sessions/comparison';
import { hasSameDayNeighbor } from '../../domain/sessions/sessionTimes';
import { useSessionList } from '../../hooks/sessions/useSessionList';
import type { RouteDetail } from '../../lib/routes/loadRouteDetail';
import { SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ScreenFooter } from '../common/ScreenFooter';
import { EmptySessionList } from './EmptySessionList';
import { SessionRow } from './SessionRow';

interface RouteSessionListProps {
  detail: RouteDetail;
  /** Scrolls above the sessions. */
  header: ReactElement;
  footer: ReactElement;
  onOpen: (sessionId: string) => void;
  onCompare: (sessionIds: string[]) => void;
}

export function RouteSessionList({
  detail,
  header,
  footer,
  onOpen,
  onCompare,
}: RouteSessionListProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { sessions, selectedIds, toggleSelection } = useSessionList(
    detail.route.id,
  );
  const canCompare = selectedIds.length >= MIN_COMPARED_SESSION_COUNT;
  const paddingBottom = spacing.sm + (canCompare ? 0 : insets.bottom);

  return (
    <>
      <FlatList
        data={sessions.items}
        extraData={selectedIds}
        keyExtractor={session => session.id}
        renderItem={({ item, index }) => (
          <SessionRow
            session={item}
            isBest={item.id === detail.bestSession?.id}
            isSelected={selectedIds.includes(item.id)}
            isDateShared={hasSameDayNeighbor(sessions.items, index)}
            isFirst={index === 0}
            isLast={index === sessions.items.length - 1}
            onToggle={toggleSelection}
            onOpen={onOpen}
          />
        )}
        onEndReached={sessions.loadNextPage}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={
          <>
            {header}
            <SessionListTitle sessionCount={detail.sessionCount} />
          </>
        }
        ListEmptyComponent={<EmptySessionList query={sessions} />}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
      />
      {canCompare && (
        <ScreenFooter>
          <Button
            variant="inverse"
            label={t('routes.sessionList.compare', {
              count: selectedIds.length,
            })}
            onPress={() => onCompare(selectedIds)}
            style={styles.compareButton}
          />
        </ScreenFooter>
      )}
    </>
  );
}

function SessionListTitle({
  sessionCount,
}: {
  sessionCount: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.titleRow}>
      <AppText role="heading" variant="cardTitle">
        {t('routes.sessionList.title')}
      </AppText>
      {sessionCount >= MIN_COMPARED_SESSION_COUNT && (
        <AppText variant="caption" color="mutedText">
          {t('routes.sessionList.compareHint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_MARGIN },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: spacing.md,
    marginTop: 20,
  },
  footer: { marginTop: spacing.sm },
  compareButton: { flex: 1 },
});
