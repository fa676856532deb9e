import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../components/Figure';
import { NavigationBanner } from '../components/NavigationBanner';
import { WatchText } from '../components/WatchText';
import { useFaceStyles, type Face } from '../hooks/useFace';
import type { BannerContent } from '../presentation/bannerContent';
import type { SessionFigures } from '../presentation/sessionFigures';

interface AmbientScreenProps {
  banner: BannerContent;
  figures: SessionFigures;
  warning: string | null;
}

/** The always-on state of a session: one color, no map and no filled area. */
export function AmbientScreen({
  banner,
  figures,
  warning,
}: AmbientScreenProps): ReactElement {
  const styles = useFaceStyles(createStyles);
  return (
    <View style={styles.screen}>
      <NavigationBanner banner={banner} isAmbient />
      <Figure text={figures.elapsedTime} size={42} maxWidth={180} />
      <Figure text={figures.distance.text} size={22} />
      <WatchText>{warning ?? figures.heartRate.text}</WatchText>
    </View>
  );
}

const createStyles = ({ scaleSize }: Face) =>
  StyleSheet.create({
    screen: { gap: scaleSize(3), paddingTop: scaleSize(14) },
  });
