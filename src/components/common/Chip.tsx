import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/metrics';
import { getCardSurface } from '../../styles/surfaces';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  role = 'button',
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isButton = role === 'button';
  const unselectedColor = isButton ? 'text' : 'mutedText';
  const color = isSelected ? 'accentText' : unselectedColor;
  return (
    <PressableSurface
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isButton ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon icon={icon} color={color} size={15} />}
        <AppText
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </PressableSurface>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    touchArea: {
      justifyContent: 'center',
      maxWidth: '100%',
      minHeight: MIN_TOUCH_SIZE,
    },
    chip: {
      ...getCardSurface(theme),
      alignItems: 'center',
      borderRadius: radii.pill,
      flexDirection: 'row',
      gap: 5,
      justifyContent: 'center',
      minHeight: 34,
      minWidth: MIN_TOUCH_SIZE,
      paddingHorizontal: spacing.md,
    },
    selectedChip: {
      backgroundColor: theme.colors.accentSurface,
      borderColor: theme.colors.accentText,
    },
    label: { flexShrink: 1 },
  });
