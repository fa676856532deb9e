import { useSyncExternalStore, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { LoadingState } from './src/components/common/LoadingState';
import { ReducedMotionProvider } from './src/components/common/ReducedMotionProvider';
import { BackButtonContext } from './src/components/common/useBackPress';
import { NewerDatabaseError } from './src/database/openDatabase';
import { i18n } from './src/i18n/i18n';
import type { WatchRuntime } from './src/lib/watchRuntime';
import type { WatchRuntimeHost } from './src/lib/WatchRuntimeHost';
import { WatchFace } from './src/watch/components/WatchFace';
import { WatchRuntimeContext } from './src/watch/hooks/useWatchRuntime';
import { WatchNavigator } from './src/watch/navigation/WatchNavigator';
import { MessageScreen } from './src/watch/screens/MessageScreen';

/** The watch's root. It attaches to a runtime that the entry point has started. */
export function WatchApp({ host }: { host: WatchRuntimeHost }): ReactElement {
  return (
    <I18nextProvider i18n={i18n}>
      <ReducedMotionProvider>
        <WatchFace>
          <WatchStartup host={host} />
        </WatchFace>
      </ReducedMotionProvider>
    </I18nextProvider>
  );
}

function WatchStartup({ host }: { host: WatchRuntimeHost }): ReactElement {
  const { t } = useTranslation();
  const startup = useSyncExternalStore(host.onStartupChange, host.getStartup);
  switch (startup.status) {
    case 'starting':
      return <LoadingState />;
    case 'ready':
      return <RunningWatchApp runtime={startup.runtime} />;
    case 'failed':
      return (
        <MessageScreen
          messageName={
            startup.error instanceof NewerDatabaseError
              ? 'newerData'
              : 'openFailed'
          }
          actionLabel={t('common.tryAgain')}
          onAction={host.retryStartup}
        />
      );
  }
}

function RunningWatchApp({ runtime }: { runtime: WatchRuntime }): ReactElement {
  return (
    <WatchRuntimeContext value={runtime}>
      <BackButtonContext value={runtime.backButton}>
        <ErrorBoundary
          FallbackComponent={CrashFallback}
          onError={error =>
            runtime.diagnostics.logEvent('Rendering failed', error)
          }
        >
          <WatchNavigator />
        </ErrorBoundary>
      </BackButtonContext>
    </WatchRuntimeContext>
  );
}

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageScreen
      messageName="crashed"
      actionLabel={t('common.tryAgain')}
      onAction={resetErrorBoundary}
    />
  );
}
