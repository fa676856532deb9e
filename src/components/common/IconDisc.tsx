import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { Icon } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

const ICON_SIZE_RATIO = 0.45;

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconDisc({
  icon,
  tone = 'accent',
  size = 44,
}: IconDiscProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.disc,
        { backgroundColor: colors[fill], height: size, width: size },
      ]}
    >
      <Icon
        icon={icon}
        color={content}
        size={Math.round(size * ICON_SIZE_RATIO)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    borderRadius: radii.pill,
    justifyContent: 'center',
  },
});
