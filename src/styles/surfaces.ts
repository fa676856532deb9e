import type { ViewStyle } from 'react-native';
import { radii } from './metrics';
import type { Theme } from './theme';

export function getCardSurface({ colors }: Theme): ViewStyle {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  };
}

export function getShadow({ colors }: Theme): ViewStyle {
  return { boxShadow: `0 2px 10px ${colors.shadow}` };
}

/** For controls above a map. A shadow is invisible on a dark map, so that theme adds a border. */
export function getFloatingSurface(theme: Theme): ViewStyle {
  const { colors, isDark } = theme;
  return {
    ...getShadow(theme),
    backgroundColor: colors.surface,
    borderColor: isDark ? colors.border : colors.surface,
    borderWidth: 1,
  };
}

export function getSheetSurface(theme: Theme): ViewStyle {
  return {
    ...getShadow(theme),
    backgroundColor: theme.colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  };
}
