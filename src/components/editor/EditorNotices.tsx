import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { radii } from '../../styles/metrics';
import { getShadow } from '../../styles/surfaces';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { useBackPress } from '../common/useBackPress';

interface EditorNoticesProps {
  isLocationDenied: boolean;
  isInserting: boolean;
  onOpenSettings: () => void;
  onStopInsertion: () => void;
}

export function EditorNotices({
  isLocationDenied,
  isInserting,
  onOpenSettings,
  onStopInsertion,
}: EditorNoticesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isOnline = useIsOnline();
  useBackPress(isInserting, onStopInsertion);

  if (isInserting) {
    return (
      <Banner
        icon={MapPinPlus}
        tone="accent"
        message={t('editor.hints.inserting')}
        action={{ label: t('common.done'), onPress: onStopInsertion }}
        style={styles.banner}
      />
    );
  }
  return (
    <>
      {isLocationDenied && (
        <Banner
          icon={MapPinOff}
          message={t('editor.location.denied')}
          action={{
            label: t('editor.location.openSettings'),
            onPress: onOpenSettings,
          }}
          style={styles.banner}
        />
      )}
      {!isOnline && (
        <View style={styles.badge}>
          <Badge
            icon={WifiOff}
            tone="warning"
            label={t('editor.search.offline.title')}
          />
        </View>
      )}
    </>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    banner: getShadow(theme),
    badge: {
      ...getShadow(theme),
      alignSelf: 'center',
      borderRadius: radii.pill,
    },
  });
