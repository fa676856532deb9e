import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import type { LatLng } from '../../domain/geometry/types';
import { PositionDot } from '../map/PositionDot';

const MemoizedDot = memo(PositionDot);

interface PressableDotProps {
  position: LatLng;
  color: string;
  accessibilityLabel: string;
  onPress: () => void;
}

/** `onPress` changes with every edit of the route, which must not redraw the dot's marker. */
export function PressableDot({
  onPress,
  ...dotProps
}: PressableDotProps): ReactElement {
  const onPressRef = useRef(onPress);
  useEffect(() => {
    onPressRef.current = onPress;
  }, [onPress]);
  const handlePress = useCallback(() => onPressRef.current(), []);

  return <MemoizedDot {...dotProps} onPress={handlePress} />;
}
