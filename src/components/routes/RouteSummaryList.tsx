import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RouteSummary } from '../../domain/routes/routeSummary';
import {
  FLOATING_BUTTON_CLEARANCE,
  SCREEN_MARGIN,
  spacing,
} from '../../styles/metrics';
import { RouteSummaryCard } from './RouteSummaryCard';

interface RouteSummaryListProps {
  summaries: RouteSummary[];
  onOpen: (routeId: string) => void;
  onEndReached: () => void;
}

export function RouteSummaryList({
  summaries,
  onOpen,
  onEndReached,
}: RouteSummaryListProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      data={summaries}
      keyExtractor={summary => summary.id}
      renderItem={({ item }) => (
        <RouteSummaryCard summary={item} onOpen={onOpen} />
      )}
      onEndReached={onEndReached}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN },
});
