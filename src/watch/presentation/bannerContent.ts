import type { TFunction } from 'i18next';
import {
  selectBanner,
  type GuidanceBanner,
  type PointNotice,
} from '../../domain/guidance/guidanceBanner';
import {
  selectNextPoint,
  type NextPoint,
} from '../../domain/guidance/guidanceSelectors';
import type { TargetDirection, Turn } from '../../domain/guidance/types';
import type { SessionSnapshot } from '../../domain/recording/sessionSnapshot';
import { getMovingTimeS } from '../../domain/recording/sessionTimer';
import { formatDuration } from '../../domain/units/duration';
import { joinDetails } from '../../i18n/joinDetails';
import { getPointTitle } from '../../i18n/pointTitles';
import type { QuantityFormatter } from '../../i18n/quantityFormatter';

export type BannerKind =
  GuidanceBanner['type'] | 'paused' | 'locating' | 'nextPoint';

export type BannerSymbol =
  | { type: 'arrow'; rotationDeg: number }
  | { type: 'turn'; turn: Turn }
  | { type: 'emoji'; emoji: string | null }
  | { type: 'check' | 'flag' | 'pause' | 'satellite' };

/** What the top of the map page says. */
export interface BannerContent {
  kind: BannerKind;
  symbol: BannerSymbol;
  headline: string;
  caption: string;
  /** Follows `caption`, and stays whole when the caption is truncated. */
  detail?: string;
  /** A checkpoint or marker that is announced while a turn has the banner. */
  secondary?: BannerContent;
}

export interface TextFormats {
  t: TFunction;
  formatter: QuantityFormatter;
}

export function selectBannerContent(
  formats: TextFormats,
  { plan, state: { recording, guidance } }: SessionSnapshot,
): BannerContent {
  if (recording.status === 'paused') {
    return describeStatus(formats, 'paused');
  }
  const banner = selectBanner(plan, guidance, getMovingTimeS(recording.timer));
  if (banner !== null) {
    return describeBanner(formats, banner);
  }
  const nextPoint = selectNextPoint(plan, guidance);
  return nextPoint === null
    ? describeStatus(formats, 'locating')
    : describeNextPoint(formats, nextPoint);
}

function describeBanner(
  formats: TextFormats,
  banner: GuidanceBanner,
): BannerContent {
  const { t, formatter } = formats;
  switch (banner.type) {
    case 'weakGps':
      return describeStatus(formats, 'weakGps');
    case 'finish':
      return describeFinish(formats, banner.routeDurationS);
    case 'turn':
      return {
        kind: 'turn',
        symbol: { type: 'turn', turn: banner.turns[0] },
        headline: formatter.formatCountdown(banner.distanceM).text,
        caption: describeTurns(formats, banner.turns),
        secondary: banner.notice
          ? describeNotice(formats, banner.notice)
          : undefined,
      };
    case 'checkpoint':
    case 'marker':
      return describeNotice(formats, banner);
    default:
      return {
        kind: banner.type,
        ...describeDirection(formats, banner.direction),
        caption: t(`watch.banner.${banner.type}`),
      };
  }
}

function describeStatus(
  { t }: TextFormats,
  kind: 'paused' | 'locating' | 'weakGps',
): BannerContent {
  return {
    kind,
    symbol: { type: kind === 'paused' ? 'pause' : 'satellite' },
    headline: t(`watch.banner.${kind}`),
    caption: t(`watch.banner.${kind}Hint`),
  };
}

function describeDirection(
  { formatter }: TextFormats,
  { relativeBearingDeg, distanceM }: TargetDirection,
): Pick<BannerContent, 'symbol' | 'headline'> {
  return {
    symbol: { type: 'arrow', rotationDeg: relativeBearingDeg },
    headline: formatter.formatCountdown(distanceM).text,
  };
}

function describeNextPoint(
  formats: TextFormats,
  { point, role, direction }: NextPoint,
): BannerContent {
  return {
    kind: 'nextPoint',
    ...describeDirection(formats, direction),
    caption: getPointTitle(formats.t, point.label, role),
  };
}

function describeFinish(
  { t }: TextFormats,
  routeDurationS: number | null,
): BannerContent {
  const isPartial = routeDurationS === null;
  return {
    kind: 'finish',
    symbol: { type: 'flag' },
    headline: isPartial
      ? t('common.pointRoles.finish')
      : formatDuration(routeDurationS),
    caption: t(
      isPartial ? 'watch.banner.partialFinish' : 'watch.banner.finished',
    ),
  };
}

/** Names the next two turns. Later ones move up as these are passed. */
function describeTurns({ t }: TextFormats, turns: Turn[]): string {
  const [first, second] = turns;
  return turns.length === 1
    ? t(`watch.turns.only.${first.strength}.${first.side}`)
    : t('watch.turns.pair', {
        first: t(`watch.turns.first.${first.strength}.${first.side}`),
        second: t(`watch.turns.second.${second.strength}.${second.side}`),
      });
}

function describeNotice(
  { t, formatter }: TextFormats,
  notice: PointNotice,
): BannerContent {
  if (notice.type === 'marker') {
    const [nearest, ...others] = notice.points;
    return {
      kind: 'marker',
      symbol: { type: 'emoji', emoji: nearest.emoji },
      headline: formatter.formatCountdown(notice.distanceM).text,
      caption: joinDetails(
        getPointTitle(t, nearest.label, { type: 'marker' }),
        ...others.map(({ emoji, label }) => `${emoji} ${label ?? ''}`.trim()),
      ),
    };
  }
  const { point, role, checkpointCount, splitDurationS } = notice;
  return {
    kind: 'checkpoint',
    symbol: { type: 'check' },
    headline:
      role.type === 'checkpoint'
        ? t('watch.banner.checkpointCount', {
            checkpointNumber: role.checkpointNumber,
            checkpointCount,
          })
        : t('watch.banner.go'),
    caption: getPointTitle(t, point.label, role),
    detail:
      splitDurationS === null ? undefined : formatDuration(splitDurationS),
  };
}
