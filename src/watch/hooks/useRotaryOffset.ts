import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { clamp } from '../../domain/geometry/clamp';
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
  const offsetRef = useRef(0);
  const maxOffsetRef = useRef(0);

  useRotaryScroll(distance => {
    if (!isEnabled) {
      return;
    }
    offsetRef.current = clamp(
      offsetRef.current + distance,
      0,
      maxOffsetRef.current,
    );
    scrollToOffset(offsetRef.current);
  });

  return {
    onScroll: event => {
      offsetRef.current = event.nativeEvent.contentOffset.y;
    },
    onContentSizeChange: (_width, height) => {
      maxOffsetRef.current = height - diameter;
    },
    scrollEventThrottle: 16,
  };
}
