import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import type { PlannedPoint } from '../../domain/guidance/types';
import { radii } from '../../styles/metrics';
import { useFace, useFaceStyles, type Face } from '../hooks/useFace';
import { Figure } from './Figure';

/** In face units. */
export const POINT_BADGE_SIZE = 26;

interface PointBadgeProps extends Pick<PlannedPoint, 'point' | 'role'> {
  isHighlighted?: boolean;
}

/** A marker's emoji, or a disc with a checkpoint's number or the symbol of an end of the path. */
export function PointBadge({
  point,
  role,
  isHighlighted = false,
}: PointBadgeProps): ReactElement {
  const { scaleSize } = useFace();
  const styles = useFaceStyles(createStyles);
  const color = isHighlighted ? 'onPrimary' : 'text';

  if (role.type === 'marker') {
    return (
      <View style={styles.badge}>
        <Figure text={point.emoji ?? ''} size={18} />
      </View>
    );
  }
  return (
    <View
      style={[styles.badge, styles.disc, isHighlighted && styles.highlighted]}
    >
      {role.type === 'checkpoint' ? (
        <Figure text={String(role.checkpointNumber)} size={13} color={color} />
      ) : (
        <Icon
          icon={role.type === 'start' ? Play : Flag}
          color={color}
          size={scaleSize(13)}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors, scaleSize }: Face) =>
  StyleSheet.create({
    badge: {
      alignItems: 'center',
      height: scaleSize(POINT_BADGE_SIZE),
      justifyContent: 'center',
      minWidth: scaleSize(POINT_BADGE_SIZE),
    },
    disc: {
      backgroundColor: colors.surface,
      borderColor: colors.routeLine,
      borderRadius: radii.pill,
      borderWidth: 2,
    },
    highlighted: { backgroundColor: colors.routeLine },
  });
