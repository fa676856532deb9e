import { useMemo } from 'react';
import { useTheme, type Theme } from './theme';

/** `createStyles` must be declared at module level, so that its identity is stable. */
export function useThemedStyles<Styles>(
  createStyles: (theme: Theme) => Styles,
): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
