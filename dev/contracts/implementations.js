import { createTestDevice } from '../testing/createTestDevice';
import { createPhoneDouble } from './doubles/createPhoneDouble';

// Every device has `ports` and the same switches: `state`, `createVolume`, `queuePick`,
// `revokeAccess` and `resolveHostPath`. A phone also has `libraries`, the doubles under its ports.

export const createIosDevice = () => createPhoneDouble({ OS: 'ios', Version: '18.0' });

export const createAndroidDevice = (apiLevel = 37) =>
  createPhoneDouble({ OS: 'android', Version: apiLevel });

export const PHONE_IMPLEMENTATIONS = [
  ['the iOS adapter', createIosDevice],
  ['the Android adapter', createAndroidDevice],
];

export const IMPLEMENTATIONS = [['the stand-in', createTestDevice], ...PHONE_IMPLEMENTATIONS];
