import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/common/Icon';
import { ScrollingScreen } from '../components/ScrollingScreen';
import { WatchButton } from '../components/WatchButton';
import { WatchText } from '../components/WatchText';
import { useFace } from '../hooks/useFace';

/** In points, because the message has about the minimum font size on every face. */
const MAX_MESSAGE_WIDTH = 170;

const MESSAGE_ICONS = {
  locationOff: MapPinOff,
  batterySaver: BatteryWarning,
  updateRequired: CircleArrowUp,
  newerData: CircleArrowUp,
  storageFull: HardDrive,
  openFailed: HardDrive,
  crashed: TriangleAlert,
};

interface MessageScreenProps {
  messageName: keyof typeof MESSAGE_ICONS;
  actionLabel: string;
  onAction: () => void;
}

/** A problem, and the one thing to do about it. */
export function MessageScreen({
  messageName,
  actionLabel,
  onAction,
}: MessageScreenProps): ReactElement {
  const { t } = useTranslation();
  const { scaleSize } = useFace();
  return (
    <ScrollingScreen>
      <Icon
        icon={MESSAGE_ICONS[messageName]}
        color="warningText"
        size={scaleSize(28)}
      />
      <WatchText variant="title" role="heading">
        {t(`watch.messages.${messageName}.title`)}
      </WatchText>
      <WatchText
        color="mutedText"
        style={{ marginBottom: scaleSize(5), maxWidth: MAX_MESSAGE_WIDTH }}
      >
        {t(`watch.messages.${messageName}.message`)}
      </WatchText>
      <WatchButton label={actionLabel} onPress={onAction} />
    </ScrollingScreen>
  );
}
