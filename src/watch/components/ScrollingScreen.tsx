import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useFaceStyles, type Face } from '../hooks/useFace';
import { useRotaryOffset } from '../hooks/useRotaryOffset';

/** Centers `children` in the face, and scrolls by touch or crown when they do not fit. */
export function ScrollingScreen({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useFaceStyles(createStyles);
  const scrollViewRef = useRef<ScrollView>(null);
  const rotaryProps = useRotaryOffset(offset =>
    scrollViewRef.current?.scrollTo({ y: offset, animated: false }),
  );
  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.content}
      showsVerticalScrollIndicator={false}
      {...rotaryProps}
    >
      {children}
    </ScrollView>
  );
}

const createStyles = ({ scaleSize }: Face) =>
  StyleSheet.create({
    content: {
      alignItems: 'center',
      flexGrow: 1,
      gap: scaleSize(5),
      justifyContent: 'center',
      paddingHorizontal: scaleSize(7),
      paddingVertical: scaleSize(24),
    },
  });
