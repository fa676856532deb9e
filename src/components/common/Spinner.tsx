import type { ReactElement } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/theme';

interface SpinnerProps extends Pick<ActivityIndicatorProps, 'size' | 'style'> {
  /** The accessible name. */
  label: string;
  color?: ColorName;
}

export function Spinner({
  label,
  color = 'accentText',
  ...indicatorProps
}: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  // The native ActivityIndicator ignores `aria-label`.
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={label}
      color={colors[color]}
      {...indicatorProps}
    />
  );
}
