import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useFace } from './useFace';
import { useRotaryScroll } from './useRotaryScroll';

interface RotaryScrollProps {
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onContentSizeChange: (width: number, height: number) => void;
  scrollEventThrottle: number;
}

/** Scrolls a full-face scroll view with the crown. Pass the result to that view. */
export function useRotaryOffset(
  scrollToOffset: (offset: number) => void,
  isEnabled = true,
): RotaryScrollProps {
  const { diameter } = useFace();
  const offset = useRef(0);
  const maxOffset = useRef(0);

  useRotaryScroll(distance => {
    if (!isEnabled) {
      return;
    }
    offset.current = Math.max(
      0,
      Math.min(offset.current + distance, maxOffset.current),
    );
    scrollToOffset(offset.current);
  });

  return {
    onScroll: event => {
      offset.current = event.nativeEvent.contentOffset.y;
    },
    onContentSizeChange: (_width, height) => {
      maxOffset.current = height - diameter;
    },
    scrollEventThrottle: 16,
  };
}
