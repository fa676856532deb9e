import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii } from '../../styles/metrics';
import { getCardSurface, getFloatingSurface } from '../../styles/surfaces';
import { useTheme, type Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** For a button above a map. */
  isFloating?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isFloating = false,
  isDisabled = false,
  isBusy = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isFloating && styles.floating,
        (isDisabled || isBusy) && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.text} />
      ) : (
        <Icon icon={icon} color={isDisabled ? 'plannedLine' : 'text'} />
      )}
    </PressableSurface>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    button: {
      ...getCardSurface(theme),
      alignItems: 'center',
      borderRadius: radii.pill,
      height: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      width: MIN_TOUCH_SIZE,
    },
    floating: getFloatingSurface(theme),
    // Only the icon fades, so that a map does not show through the button.
    disabled: { opacity: 1 },
  });
