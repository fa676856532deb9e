import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { usePresence } from '../../components/common/usePresence';
import { joinDetails } from '../../i18n/joinDetails';
import type { ColorName } from '../../styles/colors';
import { useFace, useFaceStyles, type Face } from '../hooks/useFace';
import type { BannerContent, BannerKind } from '../presentation/bannerContent';
import { MAP_TOP } from '../presentation/mapScene';
import { BannerSymbolView } from './BannerSymbolView';
import { Figure } from './Figure';
import { WatchText } from './WatchText';

interface BannerColors {
  fill?: ColorName;
  content: ColorName;
  symbol?: ColorName;
  caption?: ColorName;
}

const PLAIN: BannerColors = {
  content: 'text',
  symbol: 'primary',
  caption: 'mutedText',
};
const ACCENT: BannerColors = { fill: 'primary', content: 'onPrimary' };
const INVERSE: BannerColors = {
  fill: 'inverseSurface',
  content: 'inverseText',
};
const WARNING: BannerColors = { fill: 'warningText', content: 'background' };
const AMBIENT: BannerColors = { content: 'text' };

const KIND_COLORS: Record<BannerKind, BannerColors> = {
  nextPoint: PLAIN,
  toStart: PLAIN,
  locating: PLAIN,
  turn: ACCENT,
  finish: ACCENT,
  checkpoint: INVERSE,
  marker: INVERSE,
  offRoute: WARNING,
  wrongWay: WARNING,
  paused: WARNING,
  weakGps: { fill: 'warningSurface', content: 'warningText' },
};

interface NavigationBannerProps {
  banner: BannerContent;
  isAmbient?: boolean;
}

export function NavigationBanner({
  banner: { kind, symbol, headline, caption, detail },
  isAmbient = false,
}: NavigationBannerProps): ReactElement {
  const styles = useFaceStyles(createStyles);
  const colors = isAmbient ? AMBIENT : KIND_COLORS[kind];
  const captionColor = colors.caption ?? colors.content;
  return (
    <View accessible testID="navigation-banner" style={styles.banner}>
      {colors.fill && <BannerFill key={colors.fill} color={colors.fill} />}
      <View style={styles.headline}>
        <BannerSymbolView
          symbol={symbol}
          color={colors.symbol ?? colors.content}
        />
        <Figure
          text={headline}
          size={28}
          maxWidth={104}
          color={colors.content}
        />
      </View>
      <View style={styles.captionRow}>
        <WatchText
          variant="label"
          color={captionColor}
          accessibilityLiveRegion="polite"
          numberOfLines={kind === 'turn' || kind === 'marker' ? 2 : 1}
          style={styles.caption}
        >
          {caption}
        </WatchText>
        {detail !== undefined && (
          <WatchText variant="label" color={captionColor}>
            {joinDetails('', detail)}
          </WatchText>
        )}
      </View>
    </View>
  );
}

/** Fades in when it mounts. */
function BannerFill({ color }: { color: ColorName }): ReactElement {
  const { colors } = useFace();
  const { progress } = usePresence(true);
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors[color], opacity: progress },
      ]}
    />
  );
}

const createStyles = ({ scaleSize }: Face) =>
  StyleSheet.create({
    banner: {
      alignItems: 'center',
      alignSelf: 'stretch',
      minHeight: scaleSize(MAP_TOP),
      paddingBottom: scaleSize(4),
      paddingTop: scaleSize(17),
      pointerEvents: 'none',
    },
    headline: { alignItems: 'center', flexDirection: 'row', gap: scaleSize(5) },
    captionRow: { flexDirection: 'row', maxWidth: scaleSize(180) },
    caption: { flexShrink: 1 },
  });
