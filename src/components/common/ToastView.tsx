import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BUTTON_HEIGHT,
  MIN_TOUCH_SIZE,
  radii,
  SCREEN_MARGIN,
  spacing,
} from '../../styles/metrics';
import { getShadow } from '../../styles/surfaces';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton, type LabelledAction } from './TextButton';
import { usePresence } from './usePresence';

const ICONS_BY_KIND = {
  success: CircleCheck,
  info: Info,
  error: TriangleAlert,
};

/** Below the header, a toast covers no header control and the keyboard cannot cover it. */
const HEADER_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.md;

export interface Toast {
  kind: keyof typeof ICONS_BY_KIND;
  message: string;
  /** A second line that says what to do next. */
  hint?: string;
  action?: LabelledAction;
  /** Moves the toast down, clear of a control under the header. */
  topOffset?: number;
  /** The toast is removed with the component that passes this name to `useToastScope`. */
  scope?: string;
}

interface ToastViewProps extends Toast {
  isVisible: boolean;
  onDismiss: () => void;
}

export function ToastView({
  kind,
  message,
  hint,
  action,
  topOffset = 0,
  isVisible,
  onDismiss,
}: ToastViewProps): ReactElement | null {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { isMounted, progress } = usePresence(isVisible);

  function handleActionPress(): void {
    // A second press during the exit animation must not repeat the action.
    if (isVisible) {
      onDismiss();
      action?.onPress();
    }
  }

  if (!isMounted) {
    return null;
  }
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [-spacing.md, 0],
  });
  return (
    <Animated.View
      style={[
        styles.toast,
        !action && styles.passiveToast,
        {
          opacity: progress,
          top: insets.top + HEADER_HEIGHT + topOffset,
          transform: [{ translateY }],
        },
      ]}
    >
      <Icon
        icon={ICONS_BY_KIND[kind]}
        color={kind === 'success' ? 'inverseAccentText' : 'inverseText'}
      />
      <View accessible role="alert" style={styles.texts}>
        <AppText variant="bodyStrong" color="inverseText">
          {message}
        </AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="inverseText">
            {hint}
          </AppText>
        )}
      </View>
      {action && (
        <TextButton
          label={action.label}
          color="inverseAccentText"
          onPress={handleActionPress}
        />
      )}
    </Animated.View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    toast: {
      ...getShadow(theme),
      alignItems: 'center',
      backgroundColor: theme.colors.inverseSurface,
      borderRadius: radii.card,
      flexDirection: 'row',
      gap: spacing.md,
      left: SCREEN_MARGIN,
      minHeight: BUTTON_HEIGHT,
      paddingHorizontal: spacing.lg,
      position: 'absolute',
      right: SCREEN_MARGIN,
    },
    passiveToast: { pointerEvents: 'none' },
    texts: { flex: 1, paddingVertical: spacing.md },
  });
