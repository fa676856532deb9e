import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { ICON_SIZE } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or the text beside it carries the accessible name. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = ICON_SIZE,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={2} />
    </View>
  );
}
