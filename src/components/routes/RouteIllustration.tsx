import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { radii } from '../../styles/metrics';
import { useTheme, type Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const CHECKPOINT_OFFSETS = [
  { left: 68, top: 79 },
  { left: 136, top: 30 },
];

/** The picture of the empty Routes list and of the import screen. */
export function RouteIllustration(): ReactElement {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden>
      <Svg width={178} height={178}>
        <Circle cx={89} cy={89} r={89} fill={colors.accentSurface} />
        <Path
          d="M27 130 C62 146 92 138 84 100 C76 62 88 56 112 60 C134 64 146 72 151 45"
          fill="none"
          stroke={colors.routeLine}
          strokeDasharray="1.5 11"
          strokeLinecap="round"
          strokeWidth={5}
        />
      </Svg>
      <View style={[styles.pin, styles.startPin]}>
        <Icon icon={Flag} color="routeCasing" size={14} />
      </View>
      {CHECKPOINT_OFFSETS.map((offset, index) => (
        <View key={index} style={[styles.pin, offset]}>
          <AppText variant="captionStrong" allowFontScaling={false}>
            {index + 1}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    pin: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.routeLine,
      borderRadius: radii.pill,
      borderWidth: 3,
      height: 30,
      justifyContent: 'center',
      position: 'absolute',
      width: 30,
    },
    startPin: {
      backgroundColor: colors.routeLine,
      borderColor: colors.routeCasing,
      left: 12,
      top: 115,
    },
  });
