import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface SheetBackgroundProps {
  isCovered: boolean;
  children: ReactNode;
}

/** The screen behind a modal sheet. Screen readers skip it while it is covered. */
export function SheetBackground({
  isCovered,
  children,
}: SheetBackgroundProps): ReactElement {
  // A collapsable view would re-parent its native children whenever `aria-hidden` changes.
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.background}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
