import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import Watch from 'lucide-react-native/icons/watch';
import type { RouteWatchStatus } from '../../domain/routes/routeSummary';
import type { Tone } from '../common/tones';

export const WATCH_STATUS_APPEARANCES: Record<
  RouteWatchStatus,
  { icon: LucideIcon; tone: Tone }
> = {
  notSent: { icon: Watch, tone: 'neutral' },
  waiting: { icon: Clock, tone: 'warning' },
  sent: { icon: Send, tone: 'accent' },
  onWatch: { icon: Watch, tone: 'accent' },
};
