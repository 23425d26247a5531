import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { DeviceCheckApp } from './deviceCheck/DeviceCheckApp';
import { lockDisabledScrollViews } from './preview/lockDisabledScrollViews';
import { PhoneApp } from './preview/PhoneApp';
import { PreviewPage } from './preview/PreviewPage';
import './preview/preview.css';

const searchParameters = new URLSearchParams(window.location.search);

function PreviewRoot() {
  if (searchParameters.has('deviceCheck')) {
    return <PhoneApp RootComponent={DeviceCheckApp} />;
  }
  return searchParameters.has('app') ? <PhoneApp RootComponent={App} /> : <PreviewPage />;
}

lockDisabledScrollViews();
registerRootComponent(PreviewRoot);
