import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import type { ColorName } from '../../styles/colors';
import { useFace } from '../hooks/useFace';
import { fitFontSize, MIN_WATCH_FONT_SIZE } from '../presentation/faceGeometry';

const LINE_HEIGHT_RATIO = 1.18;

interface FigureProps {
  text: string;
  /** The font size in face units. It shrinks until `text` fits in `maxWidth`. */
  size: number;
  maxWidth?: number;
  color?: ColorName;
  align?: 'left' | 'center';
}

/** A number at the largest size that the face allows, so it ignores the system font scale. */
export function Figure({
  text,
  size,
  maxWidth = Infinity,
  color,
  align = 'center',
}: FigureProps): ReactElement {
  const { scaleSize } = useFace();
  const fontSize = scaleSize(fitFontSize(text, size, maxWidth));
  return (
    <AppText
      variant="statistic"
      color={color}
      align={align}
      allowFontScaling={false}
      style={{
        fontSize: Math.max(MIN_WATCH_FONT_SIZE, fontSize),
        lineHeight: Math.round(scaleSize(size) * LINE_HEIGHT_RATIO),
      }}
    >
      {text}
    </AppText>
  );
}
