import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { TONE_COLORS } from '../../components/common/tones';
import { radii, spacing } from '../../styles/metrics';
import { useFace } from '../hooks/useFace';
import { WatchText } from './WatchText';

const PILL_COLORS = {
  ...TONE_COLORS,
  inverse: { fill: 'inverseSurface', content: 'inverseText' },
} as const;

interface PillProps {
  label: string;
  tone: keyof typeof PILL_COLORS;
  icon?: LucideIcon;
}

export function Pill({ label, tone, icon }: PillProps): ReactElement {
  const { colors, scaleSize } = useFace();
  const { fill, content } = PILL_COLORS[tone];
  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: colors[fill], maxWidth: scaleSize(200) },
      ]}
    >
      {icon && <Icon icon={icon} color={content} size={13} />}
      <WatchText
        variant="captionStrong"
        color={content}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </WatchText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
  label: { flexShrink: 1 },
});
