import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { formatLocalTime } from '../../i18n/dateFormats';
import { joinDetails } from '../../i18n/joinDetails';
import type { DiagnosticsEntry } from '../../lib/diagnostics/DiagnosticsLog';
import { getDeviceLocalTime } from '../../lib/getDeviceLocalTime';
import { SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface DiagnosticsEntryListProps {
  /** Oldest first. The list shows the newest first. */
  entries: readonly DiagnosticsEntry[];
  header: ReactElement;
}

export function DiagnosticsEntryList({
  entries,
  header,
}: DiagnosticsEntryListProps): ReactElement {
  return (
    <FlatList
      data={[...entries].reverse()}
      renderItem={({ item }) => <EntryCard entry={item} />}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

function EntryCard({ entry }: { entry: DiagnosticsEntry }): ReactElement {
  const { clock } = useRuntime();
  const localTime = getDeviceLocalTime(clock, Date.parse(entry.loggedAt));
  return (
    <Card accessible>
      <AppText variant="caption" color="mutedText">
        {joinDetails(
          formatLocalTime(localTime, 'dayMonthYear'),
          formatLocalTime(localTime, 'time'),
        )}
      </AppText>
      <AppText variant="bodyStrong">{entry.event}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
