import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { PointRole } from '../../domain/routes/pointRoles';
import { radii } from '../../styles/metrics';
import { useTheme, type Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const DISC_SIZE = 26;
const DOT_SIZE = 11;
const FLAG_SIZE = 13;

interface PointGlyphProps {
  role: PointRole;
  emoji: string | null;
}

/** A point's symbol, at most 26 points wide, for the map and for lists. */
export function PointGlyph({ role, emoji }: PointGlyphProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  switch (role.type) {
    case 'start':
      return (
        <View style={[styles.disc, styles.startDisc]}>
          <Icon icon={Flag} color="routeCasing" size={FLAG_SIZE} />
        </View>
      );
    case 'finish':
      return (
        <View style={[styles.disc, styles.finishDisc]}>
          <CheckeredFlag />
        </View>
      );
    case 'checkpoint':
      return (
        <View style={[styles.disc, styles.ring]}>
          <AppText
            variant="badge"
            allowFontScaling={false}
            style={role.checkpointNumber >= 100 && styles.threeDigitNumber}
          >
            {role.checkpointNumber}
          </AppText>
        </View>
      );
    case 'waypoint':
      return <View style={[styles.disc, styles.ring, styles.dot]} />;
    case 'marker':
      return (
        <AppText allowFontScaling={false} style={styles.emoji}>
          {emoji}
        </AppText>
      );
  }
}

function CheckeredFlag(): ReactElement {
  const { inverseText } = useTheme().colors;
  return (
    <Svg width={FLAG_SIZE} height={FLAG_SIZE} viewBox="0 0 13 13">
      <Path d="M2 13V1h9v8H2" fill="none" stroke={inverseText} />
      <Path d="M2 1h3v4H2zM8 1h3v4H8zM5 5h3v4H5z" fill={inverseText} />
    </Svg>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    disc: {
      alignItems: 'center',
      borderColor: colors.routeCasing,
      borderRadius: radii.pill,
      borderWidth: 2,
      height: DISC_SIZE,
      justifyContent: 'center',
      width: DISC_SIZE,
    },
    startDisc: { backgroundColor: colors.routeLine },
    finishDisc: { backgroundColor: colors.inverseSurface },
    ring: {
      backgroundColor: colors.surface,
      borderColor: colors.routeLine,
      borderWidth: 2.5,
    },
    dot: { height: DOT_SIZE, width: DOT_SIZE },
    threeDigitNumber: { fontSize: 9 },
    emoji: { fontSize: 20, lineHeight: DISC_SIZE },
  });
