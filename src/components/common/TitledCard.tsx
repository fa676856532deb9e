import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

interface TitledCardProps {
  title: string;
  icon: LucideIcon;
  iconColor?: ColorName;
  /** An explanation at the end of the card. */
  note?: string;
  children?: ReactNode;
}

export function TitledCard({
  title,
  icon,
  iconColor = 'accentText',
  note,
  children,
}: TitledCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Icon icon={icon} color={iconColor} />
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
      {note !== undefined && (
        <AppText variant="caption" color="mutedText">
          {note}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
});
