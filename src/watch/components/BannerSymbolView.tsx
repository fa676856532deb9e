import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Check from 'lucide-react-native/icons/check';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Satellite from 'lucide-react-native/icons/satellite';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TurnSide, TurnStrength } from '../../domain/guidance/types';
import type { ColorName } from '../../styles/colors';
import { useFace } from '../hooks/useFace';
import type { BannerSymbol } from '../presentation/bannerContent';
import { Figure } from './Figure';

interface RotatedIcon {
  icon: LucideIcon;
  rotationDeg?: number;
}

const STATUS_ICONS = {
  check: Check,
  flag: Flag,
  pause: Pause,
  satellite: Satellite,
};

const TURN_ICONS: Record<TurnStrength, Record<TurnSide, RotatedIcon>> = {
  slight: { left: { icon: ArrowUpLeft }, right: { icon: ArrowUpRight } },
  normal: { left: { icon: CornerUpLeft }, right: { icon: CornerUpRight } },
  sharp: { left: { icon: ArrowDownLeft }, right: { icon: ArrowDownRight } },
  uTurn: {
    left: { icon: Undo2, rotationDeg: -90 },
    right: { icon: Redo2, rotationDeg: 90 },
  },
};

interface BannerSymbolViewProps {
  symbol: BannerSymbol;
  color: ColorName;
}

/** Drawn with a heavier stroke than other icons, because it is read while moving. */
export function BannerSymbolView({
  symbol,
  color,
}: BannerSymbolViewProps): ReactElement {
  const { colors, scaleSize } = useFace();
  if (symbol.type === 'emoji') {
    return <Figure text={symbol.emoji ?? ''} size={22} />;
  }
  const { icon: Glyph, rotationDeg = 0 } = selectIcon(symbol);
  return (
    <View
      aria-hidden
      style={{ transform: [{ rotate: `${Math.round(rotationDeg)}deg` }] }}
    >
      <Glyph color={colors[color]} size={scaleSize(26)} strokeWidth={2.75} />
    </View>
  );
}

function selectIcon(
  symbol: Exclude<BannerSymbol, { type: 'emoji' }>,
): RotatedIcon {
  switch (symbol.type) {
    case 'arrow':
      return { icon: ArrowUp, rotationDeg: symbol.rotationDeg };
    case 'turn':
      return TURN_ICONS[symbol.turn.strength][symbol.turn.side];
    default:
      return { icon: STATUS_ICONS[symbol.type] };
  }
}
