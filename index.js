import { registerRootComponent } from 'expo';
import { createNativeAdapters } from '@/adapters/createNativeAdapters';
import { App } from '@/App';
import { createErrorLog } from '@/services/errorLog/createErrorLog';
import { recordUncaughtErrors } from '@/services/errorLog/recordUncaughtErrors';

const adapters = createNativeAdapters();

recordUncaughtErrors({
  errorUtils: globalThis.ErrorUtils,
  errorLog: createErrorLog({ keyValueStorage: adapters.keyValueStorage }),
});

function PhoneApp() {
  return <App adapters={adapters} />;
}

// expo-splash-screen hides the launch screen by itself when the first frame appears.
registerRootComponent(PhoneApp);
