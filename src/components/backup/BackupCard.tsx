import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconDisc } from '../common/IconDisc';

interface BackupCardProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  message: string;
  children: ReactNode;
}

export function BackupCard({
  icon,
  title,
  subtitle,
  message,
  children,
}: BackupCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconDisc icon={icon} />
        <View style={styles.titles}>
          <AppText role="heading" variant="cardTitle">
            {title}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {subtitle}
          </AppText>
        </View>
      </View>
      <AppText color="mutedText">{message}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1 },
});
