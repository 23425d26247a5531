import { QueryClientProvider } from '@tanstack/react-query';
import { reaction } from 'mobx';
import { useEffect, useState } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { AppState, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorState } from '@/components/molecules';
import { ScreenLayout } from '@/components/templates';
import { AppNavigator } from '@/navigators/AppNavigator';
import { createServices, startServices } from '@/services/createServices';
import { AppContext } from '@/store/AppContext';
import { createStores } from '@/store/createStores';
import { ThemeProvider, useTheme } from '@/theme';
import { createI18n, getLocale } from '@/translations/createI18n';

async function launchApp(adapters, i18n) {
  const services = createServices(adapters);
  await startServices(services);
  const stores = createStores(services);
  reaction(
    () => stores.settings.values.language,
    (language) => i18n.changeLanguage(getLocale(language)),
    { fireImmediately: true },
  );
  return { services, stores };
}

/** Holds jobs while the app is in the background, and checks the sources when it returns. */
function useAppLifecycle({ scheduler, indexing }) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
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

function RunningApp({ context }) {
  useAppLifecycle(context.services);
  return (
    <AppContext value={context}>
      <QueryClientProvider client={context.stores.queryClient}>
        <AppNavigator />
      </QueryClientProvider>
    </AppContext>
  );
}

function AppLauncher({ adapters, i18n }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [launch, setLaunch] = useState({ attemptCount: 0 });
  const { context, error, attemptCount } = launch;

  useEffect(() => {
    launchApp(adapters, i18n).then(
      (newContext) => setLaunch({ attemptCount, context: newContext }),
      (newError) => setLaunch({ attemptCount, error: newError }),
    );
  }, [adapters, i18n, attemptCount]);

  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {context ? (
        <RunningApp context={context} />
      ) : (
        <ScreenLayout>
          {error && (
            <ErrorState
              title={t('common:startFailed')}
              error={error}
              onRetry={() => setLaunch({ attemptCount: attemptCount + 1 })}
            />
          )}
        </ScreenLayout>
      )}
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
          <ThemeProvider>
            <AppLauncher adapters={adapters} i18n={i18n} />
          </ThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
