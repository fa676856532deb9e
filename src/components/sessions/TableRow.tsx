import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText, type AppTextProps } from '../common/AppText';

interface TableRowProps extends ViewProps {
  /** What a screen reader says for the whole row. */
  label: string;
}

export function TableRow({
  label,
  style,
  ...viewProps
}: TableRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      accessible
      aria-label={label}
      style={[styles.row, style]}
      {...viewProps}
    />
  );
}

export function TableValue({
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return <AppText align="right" style={[styles.value, style]} {...textProps} />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      borderTopColor: colors.border,
      borderTopWidth: 1,
      flexDirection: 'row',
      marginTop: 2,
      paddingTop: 10,
    },
    value: { fontVariant: ['tabular-nums'] },
  });
