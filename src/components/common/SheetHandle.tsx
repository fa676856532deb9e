import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/metrics';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';

export function SheetHandle(): ReactElement {
  const styles = useThemedStyles(createStyles);
  return <View style={styles.handle} />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    handle: {
      alignSelf: 'center',
      backgroundColor: colors.border,
      borderRadius: radii.pill,
      height: 4,
      marginVertical: spacing.sm,
      width: 36,
    },
  });
