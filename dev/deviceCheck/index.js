// The phone's entry point of the device check. This directory is an Expo project of its own, so a
// debug build that connects to its Metro server runs this file in place of the app.
import { registerRootComponent } from 'expo';
import { createEmbeddingService } from '@/adapters/embeddingService';
import { createPhonePorts } from '@/adapters/createPhonePorts';
import { nativeLibraries } from '@/adapters/nativeLibraries';
import { DeviceCheckApp } from './DeviceCheckApp';
import { isolateAppData } from './isolateAppData';

const adapters = {
  ...createPhonePorts(isolateAppData(nativeLibraries)),
  embeddingService: createEmbeddingService({}),
};

function PhoneDeviceCheck() {
  return <DeviceCheckApp adapters={adapters} />;
}

registerRootComponent(PhoneDeviceCheck);
