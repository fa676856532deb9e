import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { BUTTON_HEIGHT, spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** A pressable row ends in a chevron unless this is set. Null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="mutedText" />,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="mutedText">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (onPress === undefined) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <PressableSurface onPress={() => onPress()} style={styles.row}>
      {content}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: BUTTON_HEIGHT,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
