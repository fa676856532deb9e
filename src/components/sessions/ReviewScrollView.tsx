import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/metrics';
import { ScreenScrollView } from '../common/ScreenScrollView';

/** The stack of cards below the map of Session detail and Compare. */
export function ReviewScrollView({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      {children}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.lg },
});
