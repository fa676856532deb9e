import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';

export function Divider(): ReactElement {
  const styles = useThemedStyles(createStyles);
  return <View style={styles.divider} />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    divider: { backgroundColor: colors.border, height: 1 },
  });
