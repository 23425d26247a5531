import { registerRootComponent } from 'expo';
import { InteractionManager } from 'react-native';
import { App } from '@/App';
import { DeviceCheckApp } from './deviceCheck/DeviceCheckApp';
import { lockDisabledScrollViews } from './preview/lockDisabledScrollViews';
import { PhoneApp } from './preview/PhoneApp';
import { PreviewPage } from './preview/PreviewPage';
import './preview/preview.css';

const LIST_DEADLINE_MS = 50;

const searchParameters = new URLSearchParams(window.location.search);

function PreviewRoot() {
  if (searchParameters.has('deviceCheck')) {
    return <PhoneApp RootComponent={DeviceCheckApp} />;
  }
  return searchParameters.has('app') ? <PhoneApp RootComponent={App} /> : <PreviewPage />;
}

// Without a deadline, react-native-web renders further rows of a list only in idle callbacks, which
// a busy machine never runs. A phone uses timers.
InteractionManager.setDeadline(LIST_DEADLINE_MS);
lockDisabledScrollViews();
registerRootComponent(PreviewRoot);
