import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useIsMotionReduced } from '../../components/common/ReducedMotionProvider';
import { clamp } from '../../domain/geometry/clamp';
import { useFace, useFaceStyles, type Face } from '../hooks/useFace';
import { useRotaryScroll } from '../hooks/useRotaryScroll';
import { PageIndicator } from './PageIndicator';

/** The crown movement, in points, that turns one page. */
const ROTARY_PAGE_DISTANCE = 48;
/** A scroll offset within this many points of a page's top has arrived at that page. */
const ARRIVAL_TOLERANCE = 2;

interface VerticalPagerProps {
  pageIndex: number;
  onPageIndexChange: (pageIndex: number) => void;
  /** One child for each page. */
  children: ReactNode[];
}

export function VerticalPager({
  pageIndex,
  onPageIndexChange,
  children: pages,
}: VerticalPagerProps): ReactElement {
  const { diameter } = useFace();
  const styles = useFaceStyles(createStyles);
  const isMotionReduced = useIsMotionReduced();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledIndexRef = useRef(pageIndex);
  const rotaryDistanceRef = useRef(0);

  useEffect(() => {
    const pageDistance = Math.abs(pageIndex - scrolledIndexRef.current);
    if (pageDistance > 0) {
      scrolledIndexRef.current = pageIndex;
      scrollViewRef.current?.scrollTo({
        y: pageIndex * diameter,
        animated: pageDistance === 1 && !isMotionReduced,
      });
    }
  }, [diameter, isMotionReduced, pageIndex]);

  useRotaryScroll(distance => {
    rotaryDistanceRef.current += distance;
    if (Math.abs(rotaryDistanceRef.current) >= ROTARY_PAGE_DISTANCE) {
      const nextIndex = pageIndex + Math.sign(rotaryDistanceRef.current);
      rotaryDistanceRef.current = 0;
      onPageIndexChange(clamp(nextIndex, 0, pages.length - 1));
    }
  });

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = event.nativeEvent.contentOffset.y;
    const nearestIndex = Math.round(offset / diameter);
    if (Math.abs(offset - nearestIndex * diameter) <= ARRIVAL_TOLERANCE) {
      scrolledIndexRef.current = nearestIndex;
      onPageIndexChange(nearestIndex);
    }
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        pagingEnabled
        onContentSizeChange={() =>
          scrollViewRef.current?.scrollTo({
            y: pageIndex * diameter,
            animated: false,
          })
        }
        onScroll={handleScroll}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
      >
        {pages.map((page, index) => (
          <View key={index} style={styles.page}>
            {page}
          </View>
        ))}
      </ScrollView>
      <PageIndicator pageIndex={pageIndex} pageCount={pages.length} />
    </>
  );
}

const createStyles = ({ diameter, scaleSize }: Face) =>
  StyleSheet.create({
    page: {
      alignItems: 'center',
      gap: scaleSize(4),
      height: diameter,
      justifyContent: 'center',
      overflow: 'hidden',
    },
  });
