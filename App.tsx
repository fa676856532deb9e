import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ConfirmationProvider } from './src/components/common/ConfirmationProvider';
import { LoadingState } from './src/components/common/LoadingState';
import { ReducedMotionProvider } from './src/components/common/ReducedMotionProvider';
import { Screen } from './src/components/common/Screen';
import { ToastProvider } from './src/components/common/ToastProvider';
import { BackButtonContext } from './src/components/common/useBackPress';
import { RuntimeProvider } from './src/context/RuntimeContext';
import { SettingsProvider } from './src/context/SettingsContext';
import { ThemeProvider } from './src/context/ThemeProvider';
import { NewerDatabaseError } from './src/database/openDatabase';
import { useRuntimeStartup } from './src/hooks/common/useRuntimeStartup';
import { i18n } from './src/i18n/i18n';
import type { PhoneRuntime } from './src/lib/phoneRuntime';
import { PhoneNavigator } from './src/navigation/PhoneNavigator';
import { FailureScreen } from './src/screens/FailureScreen';
import type { PhoneServices } from './src/services/AppServices';

/** The phone's root. The entry point supplies the services and the safe area. */
export function App({ services }: { services: PhoneServices }): ReactElement {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <ReducedMotionProvider>
          <BackButtonContext value={services.backButton}>
            <AppStartup services={services} />
          </BackButtonContext>
        </ReducedMotionProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

function AppStartup({ services }: { services: PhoneServices }): ReactElement {
  const { startup, retryStartup } = useRuntimeStartup(services);
  if (startup.status === 'ready') {
    return <RunningApp runtime={startup.runtime} />;
  }
  return (
    <ThemeProvider preference="system">
      {startup.status === 'failed' ? (
        <FailureScreen
          failure={
            startup.error instanceof NewerDatabaseError
              ? 'newerData'
              : 'openFailed'
          }
          onRetry={retryStartup}
        />
      ) : (
        <Screen>
          <LoadingState />
        </Screen>
      )}
    </ThemeProvider>
  );
}

function RunningApp({ runtime }: { runtime: PhoneRuntime }): ReactElement {
  return (
    <RuntimeProvider runtime={runtime}>
      <SettingsProvider>
        <ErrorBoundary
          FallbackComponent={CrashFallback}
          onError={error =>
            runtime.diagnostics.logEvent('Rendering failed', error)
          }
        >
          <ToastProvider>
            <ConfirmationProvider>
              <PhoneNavigator />
            </ConfirmationProvider>
          </ToastProvider>
        </ErrorBoundary>
      </SettingsProvider>
    </RuntimeProvider>
  );
}

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return <FailureScreen failure="crashed" onRetry={resetErrorBoundary} />;
}
