import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ColorName } from '../../styles/colors';
import { BUTTON_HEIGHT, radii, spacing } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';

const VARIANT_COLORS = {
  /** At most one on a screen. */
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'inputBackground', content: 'text' },
  inverse: { fill: 'inverseSurface', content: 'inverseText' },
  destructive: { fill: 'inputBackground', content: 'errorText' },
  destructiveText: { fill: null, content: 'errorText' },
  text: { fill: null, content: 'accentText' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

type ButtonVariant = keyof typeof VARIANT_COLORS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        buttonStyles.button,
        fill && { backgroundColor: colors[fill] },
        isBusy && buttonStyles.busy,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {!isBusy && icon && <Icon icon={icon} color={content} />}
      <AppText
        variant="button"
        color={content}
        align="center"
        style={buttonStyles.label}
      >
        {label}
      </AppText>
    </PressableSurface>
  );
}

export const buttonStyles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
  },
  busy: { opacity: 1 },
  label: { flexShrink: 1 },
});
