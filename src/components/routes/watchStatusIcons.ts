import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import Watch from 'lucide-react-native/icons/watch';
import type { RouteWatchStatus } from '../../domain/routes/routeSummary';

export const WATCH_STATUS_ICONS: Record<RouteWatchStatus, LucideIcon> = {
  notSent: Watch,
  waiting: Clock,
  sent: Send,
  onWatch: Watch,
};
