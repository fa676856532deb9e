import {
  useRef,
  type PointerEvent,
  type MouseEvent,
  type ReactElement,
  type ReactNode,
} from 'react';

const MIN_SWIPE_DISTANCE = 60;

interface WatchFrameProps {
  size: number;
  onSwipeBack: () => void;
  children: ReactNode;
}

export function WatchFrame({
  size,
  onSwipeBack,
  children,
}: WatchFrameProps): ReactElement {
  const gesture = useRef({ startX: Infinity, isSwipe: false });

  function handlePointerDown({ clientX }: PointerEvent): void {
    gesture.current = { startX: clientX, isSwipe: false };
  }

  function handlePointerUp({ clientX }: PointerEvent): void {
    const isSwipe = clientX - gesture.current.startX > MIN_SWIPE_DISTANCE;
    gesture.current = { startX: Infinity, isSwipe };
    if (isSwipe) {
      onSwipeBack();
    }
  }

  /** A mouse drag within one button also clicks it. */
  function suppressSwipeClick(event: MouseEvent): void {
    if (gesture.current.isSwipe) {
      event.stopPropagation();
    }
  }

  return (
    <div
      className="watch"
      onPointerDownCapture={handlePointerDown}
      onPointerUpCapture={handlePointerUp}
      onClickCapture={suppressSwipeClick}
    >
      <section aria-label="Watch" style={{ width: size, height: size }}>
        {children}
      </section>
    </div>
  );
}
