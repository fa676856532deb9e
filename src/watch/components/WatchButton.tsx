import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { PressableSurface } from '../../components/common/PressableSurface';
import type { ColorName } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import { useFace, useFaceStyles, type Face } from '../hooks/useFace';
import { WatchText } from './WatchText';

const VARIANT_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'inputBackground', content: 'text' },
  destructive: { fill: 'errorSurface', content: 'errorText' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export interface WatchAction {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
}

export interface RoundAction extends WatchAction {
  icon: LucideIcon;
}

export function WatchButton({
  label,
  onPress,
  variant = 'primary',
  isDisabled,
}: WatchAction): ReactElement {
  const { colors } = useFace();
  const styles = useFaceStyles(createStyles);
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <PressableSurface
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.pill, { backgroundColor: colors[fill] }]}
    >
      <WatchText variant="title" color={content} numberOfLines={1}>
        {label}
      </WatchText>
    </PressableSurface>
  );
}

/** Two round buttons side by side, each above its label. */
export function RoundButtonPair({
  left,
  right,
}: {
  left: RoundAction;
  right: RoundAction;
}): ReactElement {
  const styles = useFaceStyles(createStyles);
  return (
    <View style={styles.pair}>
      <RoundButton {...left} />
      <RoundButton {...right} />
    </View>
  );
}

function RoundButton({
  label,
  icon,
  onPress,
  variant = 'primary',
  isDisabled,
}: RoundAction): ReactElement {
  const { colors, scaleSize } = useFace();
  const styles = useFaceStyles(createStyles);
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <PressableSurface
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.roundButton}
    >
      <View style={[styles.disc, { backgroundColor: colors[fill] }]}>
        <Icon icon={icon} color={content} size={scaleSize(26)} />
      </View>
      <WatchText>{label}</WatchText>
    </PressableSurface>
  );
}

const createStyles = ({ scaleSize, scaleTouchSize }: Face) =>
  StyleSheet.create({
    pill: {
      borderRadius: radii.pill,
      height: scaleTouchSize(48),
      justifyContent: 'center',
      minWidth: scaleSize(124),
      paddingHorizontal: scaleSize(16),
    },
    pair: { flexDirection: 'row', gap: scaleSize(4), marginTop: scaleSize(5) },
    roundButton: {
      alignItems: 'center',
      gap: scaleSize(4),
      minWidth: scaleSize(76),
    },
    disc: {
      alignItems: 'center',
      borderRadius: radii.pill,
      height: scaleTouchSize(62),
      justifyContent: 'center',
      width: scaleTouchSize(62),
    },
  });
