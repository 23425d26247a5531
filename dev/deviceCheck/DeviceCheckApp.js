import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SystemThemeProvider } from '@/theme';
import { createI18n } from '@/translations/createI18n';
import { DeviceCheckScreen } from './DeviceCheckScreen';

/** `adapters` implements the ports of docs/ports.md. */
export function DeviceCheckApp({ adapters }) {
  const [i18n] = useState(createI18n);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <SystemThemeProvider>
            <DeviceCheckScreen ports={adapters} />
          </SystemThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
