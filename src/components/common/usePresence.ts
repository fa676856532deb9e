import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { TRANSITION_DURATION_MS } from '../../styles/metrics';
import { useIsMotionReduced } from './ReducedMotionProvider';

interface Presence {
  /** Stays true until the exit animation has ended. */
  isMounted: boolean;
  /** 0 is hidden and 1 is shown. It runs on the native driver: use it for opacity and transforms. */
  progress: Animated.Value;
}

/** Animates a view in and out. With reduced motion it appears and disappears at once. */
export function usePresence(isVisible: boolean): Presence {
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(0));
  const [hasExited, setHasExited] = useState(!isVisible);
  if (isVisible && hasExited) {
    setHasExited(false);
  }
  const isMounted = isMotionReduced ? isVisible : !hasExited;

  useEffect(() => {
    if (isMotionReduced || !isMounted) {
      progress.setValue(Number(isVisible));
      return undefined;
    }
    const animation = Animated.timing(progress, {
      toValue: Number(isVisible),
      duration: TRANSITION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished && !isVisible) {
        setHasExited(true);
      }
    });
    return () => animation.stop();
  }, [isMotionReduced, isMounted, isVisible, progress]);

  return { isMounted, progress };
}
