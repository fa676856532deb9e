import { createContext, useContext, useMemo } from 'react';
import type { ColorPalette } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import {
  FACE_DIAMETER,
  MIN_WATCH_TOUCH_SIZE,
} from '../presentation/faceGeometry';

/** The measured diameter of the screen, in points. */
export const DiameterContext = createContext(FACE_DIAMETER);

export interface Face {
  colors: ColorPalette;
  diameter: number;
  /** Converts face units to points. */
  scaleSize: (size: number) => number;
  /** Like `scaleSize`, but never below the minimum touch target. */
  scaleTouchSize: (size: number) => number;
}

export function useFace(): Face {
  const { colors } = useTheme();
  const diameter = useContext(DiameterContext);
  return useMemo(() => {
    const scaleSize = (size: number): number =>
      (size * diameter) / FACE_DIAMETER;
    return {
      colors,
      diameter,
      scaleSize,
      scaleTouchSize: size => Math.max(MIN_WATCH_TOUCH_SIZE, scaleSize(size)),
    };
  }, [colors, diameter]);
}

/** `createStyles` must be declared at module level, so that its identity is stable. */
export function useFaceStyles<Styles>(
  createStyles: (face: Face) => Styles,
): Styles {
  const face = useFace();
  return useMemo(() => createStyles(face), [createStyles, face]);
}
