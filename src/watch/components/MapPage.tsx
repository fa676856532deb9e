import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../i18n/joinDetails';
import { useFaceStyles, type Face } from '../hooks/useFace';
import { useSessionControls } from '../hooks/useSessionControls';
import type { BannerContent } from '../presentation/bannerContent';
import { FACE_DIAMETER } from '../presentation/faceGeometry';
import { MAP_BOTTOM } from '../presentation/mapScene';
import type { SessionFigures } from '../presentation/sessionFigures';
import { MapFigures } from './MapFigures';
import { NavigationBanner } from './NavigationBanner';
import { Pill } from './Pill';
import { WatchButton } from './WatchButton';

interface MapPageProps {
  banner: BannerContent;
  figures: SessionFigures;
  warning: string | null;
  /** The map, which fills the page. */
  children: ReactNode;
}

export function MapPage({
  banner,
  figures,
  warning,
  children,
}: MapPageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFaceStyles(createStyles);
  const { resumeSession, endSession } = useSessionControls();
  const hasAction = banner.kind === 'finish' || banner.kind === 'paused';
  return (
    <View style={styles.page}>
      <View style={[StyleSheet.absoluteFill, hasAction && styles.dimmed]}>
        {children}
      </View>
      <NavigationBanner banner={banner} />
      <View aria-live="polite" style={styles.notices}>
        {banner.secondary && <SecondaryNotice notice={banner.secondary} />}
        {warning !== null && (
          <Pill tone="warning" icon={TriangleAlert} label={warning} />
        )}
      </View>
      <View style={styles.action}>
        {banner.kind === 'finish' && (
          <WatchButton
            label={t('watch.navigate.endSession')}
            variant="secondary"
            onPress={endSession}
          />
        )}
        {banner.kind === 'paused' && (
          <WatchButton
            label={t('watch.navigate.resumeSession')}
            onPress={resumeSession}
          />
        )}
      </View>
      <MapFigures figures={figures} />
    </View>
  );
}

function SecondaryNotice({
  notice: { symbol, caption, detail },
}: {
  notice: BannerContent;
}): ReactElement {
  return symbol.type === 'emoji' ? (
    <Pill tone="inverse" label={`${symbol.emoji} ${caption}`} />
  ) : (
    <Pill
      tone="inverse"
      icon={Check}
      label={detail ? joinDetails(detail, caption) : caption}
    />
  );
}

const createStyles = ({ scaleSize }: Face) =>
  StyleSheet.create({
    page: { alignItems: 'center', alignSelf: 'stretch', flex: 1 },
    dimmed: { opacity: 0.3 },
    notices: {
      alignItems: 'center',
      gap: 2,
      paddingTop: scaleSize(4),
      pointerEvents: 'none',
    },
    action: {
      flex: 1,
      justifyContent: 'center',
      marginBottom: scaleSize(FACE_DIAMETER - MAP_BOTTOM),
      pointerEvents: 'box-none',
    },
  });
