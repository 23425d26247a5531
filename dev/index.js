import { registerRootComponent } from 'expo';
import { PhoneApp } from './preview/PhoneApp';
import { PreviewPage } from './preview/PreviewPage';
import './preview/preview.css';

const isInsidePhoneFrame = new URLSearchParams(window.location.search).has('app');

registerRootComponent(isInsidePhoneFrame ? PhoneApp : PreviewPage);
