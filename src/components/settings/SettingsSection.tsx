import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface SettingsSectionProps {
  title?: string;
  /** Rows have their own vertical padding, so the card adds none. */
  hasRows?: boolean;
  children: ReactNode;
}

export function SettingsSection({
  title,
  hasRows = false,
  children,
}: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="captionStrong"
          color="mutedText"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <Card style={hasRows && styles.rowCard}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { paddingHorizontal: spacing.xs },
  rowCard: { paddingVertical: 0 },
});
