import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { PressableSurface } from '../../components/common/PressableSurface';
import type { GuidanceState } from '../../domain/guidance/guidanceState';
import type { GuidancePlan } from '../../domain/guidance/types';
import { radii } from '../../styles/metrics';
import { useFace, useFaceStyles, type Face } from '../hooks/useFace';
import {
  buildMapScene,
  MAP_SCALES,
  type FacePoint,
} from '../presentation/mapScene';
import { MapLines } from './MapLines';
import { POINT_BADGE_SIZE, PointBadge } from './PointBadge';

const HALO_SIZE = 28;
const DOT_SIZE = 18;

interface RouteMapProps {
  plan: GuidancePlan;
  guidance: GuidanceState;
  /** An index into `MAP_SCALES`. */
  scaleIndex: number;
  onScaleIndexChange: (scaleIndex: number) => void;
}

/** The heading-up line map. A tap changes the zoom. */
export const RouteMap = memo(function RouteMapView({
  plan,
  guidance,
  scaleIndex,
  onScaleIndexChange,
}: RouteMapProps): ReactElement {
  const { t } = useTranslation();
  const { scaleSize } = useFace();
  const styles = useFaceStyles(createStyles);
  const scene = buildMapScene(plan, guidance, MAP_SCALES[scaleIndex]);

  function getCenteredStyle({ x, y }: FacePoint, size: number): ViewStyle {
    return {
      left: scaleSize(x - size / 2),
      position: 'absolute',
      top: scaleSize(y - size / 2),
    };
  }

  return (
    <PressableSurface
      aria-label={t('watch.navigate.zoom', {
        zoomNumber: scaleIndex + 1,
        zoomCount: MAP_SCALES.length,
      })}
      onPress={() => onScaleIndexChange((scaleIndex + 1) % MAP_SCALES.length)}
      style={StyleSheet.absoluteFill}
    >
      <MapLines scene={scene} />
      {scene.pins.map(pin => (
        <View
          key={pin.point.id}
          style={getCenteredStyle(pin, POINT_BADGE_SIZE)}
        >
          <PointBadge
            point={pin.point}
            role={pin.role}
            isHighlighted={pin.isNext}
          />
        </View>
      ))}
      {scene.athlete && (
        <>
          <View
            style={[styles.halo, getCenteredStyle(scene.athlete, HALO_SIZE)]}
          />
          <View
            style={[styles.dot, getCenteredStyle(scene.athlete, DOT_SIZE)]}
          />
        </>
      )}
    </PressableSurface>
  );
});

const createStyles = ({ colors, scaleSize }: Face) =>
  StyleSheet.create({
    halo: {
      backgroundColor: colors.text,
      borderRadius: radii.pill,
      height: scaleSize(HALO_SIZE),
      opacity: 0.2,
      width: scaleSize(HALO_SIZE),
    },
    dot: {
      backgroundColor: colors.text,
      borderColor: colors.background,
      borderRadius: radii.pill,
      borderWidth: 2.5,
      height: scaleSize(DOT_SIZE),
      width: scaleSize(DOT_SIZE),
    },
  });
