import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import type { RouteWatchStatus } from '../../domain/routes/routeSummary';
import { useWriteMutation } from '../../hooks/common/useWriteMutation';
import { sendRouteToWatch } from '../../lib/sync/watchRoutes';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button, buttonStyles } from '../common/Button';
import { Icon } from '../common/Icon';
import { TONE_COLORS } from '../common/tones';
import { WATCH_STATUS_APPEARANCES } from './watchStatusAppearances';

interface SendToWatchButtonProps {
  routeId: string;
  watchStatus: RouteWatchStatus;
}

/** A button that turns into the route's watch status once it has been pressed. */
export function SendToWatchButton({
  routeId,
  watchStatus,
}: SendToWatchButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runtime = useRuntime();
  const { mutate: sendRoute, isPending } = useWriteMutation({
    operationName: 'Route send',
    mutationFn: () => sendRouteToWatch(runtime, routeId),
  });
  const label = t(`routes.watchStatus.${watchStatus}`);
  const { icon, tone } = WATCH_STATUS_APPEARANCES[watchStatus];

  if (watchStatus === 'notSent') {
    return (
      <Button
        icon={icon}
        label={label}
        isBusy={isPending}
        onPress={sendRoute}
        style={styles.control}
      />
    );
  }
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      style={[
        buttonStyles.button,
        styles.control,
        { backgroundColor: colors[fill] },
      ]}
    >
      <Icon icon={icon} color={content} />
      <AppText variant="button" color={content}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Takes most of the row's free width from the Edit button.
  control: { flexGrow: 10 },
});
