import { QueryClientProvider } from '@tanstack/react-query';
import { reaction } from 'mobx';
import { useEffect, useLayoutEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { EVENTS } from '@/core/events';
import { AppNavigator } from '@/navigators/AppNavigator';
import { CrashScreen } from '@/screens/Failure/CrashScreen';
import { ErrorBoundary } from '@/screens/Failure/ErrorBoundary';
import { LaunchFailureScreen } from '@/screens/Failure/LaunchFailureScreen';
import { LaunchScreen } from '@/screens/Launch/LaunchScreen';
import { createServices, startServices } from '@/services/createServices';
import { recoverUserData } from '@/services/maintenance/openDatabase';
import { AppContext } from '@/store/AppContext';
import { createStores } from '@/store/createStores';
import { SystemThemeProvider, useTheme } from '@/theme';
import { createI18n, getLocale } from '@/translations/createI18n';

// Android mounts the app again in the same JavaScript runtime when it recreates its activity.
// Services that started twice would each run the same file operation.
const launchesByAdapters = new WeakMap();

/** `onSettingsLoaded` is called before the databases open, which can be slow or fail. */
async function launchApp(adapters, onSettingsLoaded) {
  const services = createServices(adapters);
  services.events.on(EVENTS.settingsChanged, onSettingsLoaded);
  try {
    await startServices(services);
  } catch (error) {
    await services.errorLog.recordError('launch', error);
    throw error;
  } finally {
    services.events.off(EVENTS.settingsChanged, onSettingsLoaded);
  }
  return { services, stores: createStores(services) };
}

function launchAppOnce(adapters, onSettingsLoaded) {
  if (!launchesByAdapters.has(adapters)) {
    const launch = launchApp(adapters, onSettingsLoaded);
    launchesByAdapters.set(adapters, launch);
    launch.catch(() => launchesByAdapters.delete(adapters));
  }
  return launchesByAdapters.get(adapters);
}

function useLanguageSetting(i18n, { settings }) {
  useLayoutEffect(
    () =>
      reaction(
        () => settings.values.language,
        (language) => i18n.changeLanguage(getLocale(language)),
        { fireImmediately: true },
      ),
    [i18n, settings],
  );
}

/** Pauses jobs while the app is in the background, and checks the sources when it returns. */
function useAppLifecycle({ scheduler, indexing }) {
  useEffect(() => {
    scheduler.resume();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') {
        // On iOS, the app switcher can end an app that is only inactive.
        indexing.handleBackground();
      }
      if (appState === 'background') {
        scheduler.pause();
      } else if (appState === 'active') {
        scheduler.resume();
        indexing.handleForeground();
      }
    });
    return () => {
      subscription.remove();
      scheduler.pause();
    };
  }, [scheduler, indexing]);
}

function RunningApp({ context, i18n }) {
  useLanguageSetting(i18n, context.stores);
  useAppLifecycle(context.services);
  return (
    <AppContext value={context}>
      <QueryClientProvider client={context.stores.queryClient}>
        <ErrorBoundary
          onError={(error) => context.services.errorLog.recordError('screen', error)}
          renderFallback={(reset) => <CrashScreen onReset={reset} />}
        >
          <AppNavigator />
        </ErrorBoundary>
      </QueryClientProvider>
    </AppContext>
  );
}

function AppLauncher({ adapters, i18n }) {
  const { isDark } = useTheme();
  const [launch, setLaunch] = useState({ attemptCount: 0 });
  const { context, error, attemptCount } = launch;

  useEffect(() => {
    launchAppOnce(adapters, ({ language }) => i18n.changeLanguage(getLocale(language))).then(
      (newContext) => setLaunch({ attemptCount, context: newContext }),
      (newError) => setLaunch({ attemptCount, error: newError }),
    );
  }, [adapters, attemptCount, i18n]);

  const retryLaunch = () => setLaunch({ attemptCount: attemptCount + 1 });

  function repairAndLaunch(repairData) {
    setLaunch({ attemptCount });
    repairData().then(retryLaunch, (newError) => setLaunch({ attemptCount, error: newError }));
  }

  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {context && <RunningApp context={context} i18n={i18n} />}
      {error && (
        <LaunchFailureScreen
          error={error}
          onRetry={retryLaunch}
          onRecover={() => repairAndLaunch(() => recoverUserData(adapters))}
          onDeleteIndex={() => repairAndLaunch(adapters.database.deleteIndex)}
        />
      )}
      {!context && !error && <LaunchScreen />}
    </>
  );
}

/** `adapters` implements every port of docs/ports.md. */
export function App({ adapters }) {
  const [i18n] = useState(createI18n);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <SystemThemeProvider>
            <AppLauncher adapters={adapters} i18n={i18n} />
          </SystemThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
