import { registerRootComponent } from 'expo';
import { lockDisabledScrollViews } from './preview/lockDisabledScrollViews';
import { PhoneApp } from './preview/PhoneApp';
import { PreviewPage } from './preview/PreviewPage';
import './preview/preview.css';

const isInsidePhoneFrame = new URLSearchParams(window.location.search).has('app');

lockDisabledScrollViews();
registerRootComponent(isInsidePhoneFrame ? PhoneApp : PreviewPage);
