import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from '../../components/common/AppText';
import { fontFamilies } from '../../styles/typography';
import { useFace } from '../hooks/useFace';
import { MIN_WATCH_FONT_SIZE } from '../presentation/faceGeometry';

/** The largest factor at which the pages that do not scroll still fit a small face. */
const MAX_WATCH_FONT_SCALE = 1.3;
const LINE_HEIGHT_RATIO = 1.3;

const VARIANTS = {
  heading: { fontFamily: fontFamilies.heading, size: 17 },
  title: { fontFamily: fontFamilies.heading, size: 15.5 },
  label: { fontFamily: fontFamilies.semiBold, size: 14 },
  captionStrong: { fontFamily: fontFamilies.semiBold, size: 12.5 },
  caption: { fontFamily: fontFamilies.regular, size: 12.5 },
};

interface WatchTextProps extends Omit<AppTextProps, 'variant'> {
  variant?: keyof typeof VARIANTS;
}

export function WatchText({
  variant = 'caption',
  align = 'center',
  style,
  ...textProps
}: WatchTextProps): ReactElement {
  const { scaleSize } = useFace();
  const { fontFamily, size } = VARIANTS[variant];
  const fontSize = Math.max(MIN_WATCH_FONT_SIZE, scaleSize(size));
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  return (
    <AppText
      align={align}
      maxFontSizeMultiplier={MAX_WATCH_FONT_SCALE}
      style={[{ fontFamily, fontSize, lineHeight }, style]}
      {...textProps}
    />
  );
}
