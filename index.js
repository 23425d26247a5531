import { registerRootComponent } from 'expo';
import { createNativeAdapters } from '@/adapters/createNativeAdapters';
import { App } from '@/App';

const adapters = createNativeAdapters();

function PhoneApp() {
  return <App adapters={adapters} />;
}

// expo-splash-screen hides the launch screen by itself when the first frame appears.
registerRootComponent(PhoneApp);
