import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  Animated,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton, type LabelledAction } from './TextButton';
import { TONE_COLORS, type Tone } from './tones';
import { usePresence } from './usePresence';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  action?: LabelledAction;
  style?: StyleProp<ViewStyle>;
}

/** A notice that stays for as long as its cause. */
export function Banner({
  icon,
  message,
  tone = 'warning',
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { progress } = usePresence(true);
  const { fill, content } = TONE_COLORS[tone];
  return (
    <Animated.View
      aria-live="polite"
      style={[
        styles.banner,
        { backgroundColor: colors[fill], opacity: progress },
        style,
      ]}
    >
      <Icon icon={icon} color={content} size={18} />
      <AppText variant="caption" color={content} style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} color={content} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: radii.input,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
