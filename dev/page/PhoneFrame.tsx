import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { PreviewOptions } from '../previewOptions';

/** Up to this window width the phone fills the window. page.css has the same breakpoint. */
const MAX_FRAMELESS_WIDTH = 600;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const SCREENS_BY_WIDTH = {
  360: { height: 640, insets: { ...NO_INSETS, top: 24, bottom: 16 } },
  390: { height: 844, insets: { ...NO_INSETS, top: 47, bottom: 34 } },
  430: { height: 932, insets: { ...NO_INSETS, top: 59, bottom: 34 } },
};

interface PhoneFrameProps {
  width: PreviewOptions['phone'];
  textPercent: number;
  children: ReactNode;
}

export function PhoneFrame({
  width,
  textPercent,
  children,
}: PhoneFrameProps): ReactElement {
  const hasFrame = useWindowDimensions().width > MAX_FRAMELESS_WIDTH;
  const { height, insets } = SCREENS_BY_WIDTH[width];
  return (
    <section
      aria-label="Phone"
      className="phone"
      style={{
        ...(hasFrame && { width, height, borderRadius: insets.top - 5 }),
        textSizeAdjust: `${textPercent}%`,
      }}
    >
      <SafeAreaInsetsContext value={hasFrame ? insets : NO_INSETS}>
        {children}
      </SafeAreaInsetsContext>
      {hasFrame && (
        <div className="phone-camera" style={{ top: insets.top / 2 }} />
      )}
    </section>
  );
}
