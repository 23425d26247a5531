import imageResizer from '@bam.tech/react-native-image-resizer';
import * as nativeFs from '@dr.pogodin/react-native-fs';
import * as sqlite from '@op-engineering/op-sqlite';
import asyncStorage from '@react-native-async-storage/async-storage';
import clipboard from '@react-native-clipboard/clipboard';
import * as picker from '@react-native-documents/picker';
import { requireNativeModule } from 'expo';
import { DragDropContentView } from 'expo-drag-drop-content-view';
import * as keepAwake from 'expo-keep-awake';
import * as videoThumbnails from 'expo-video-thumbnails';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import Pager from 'react-native-pager-view';
import * as base64 from 'react-native-quick-base64';
import crypto from 'react-native-quick-crypto';
import share from 'react-native-share';
import VideoPlayer from 'react-native-video';
import Zeroconf from 'react-native-zeroconf';
import { createPhonePorts } from './createPhonePorts';
import { createEmbeddingService } from './embeddingService';

/** Returns the phone's implementation of every port in docs/ports.md. */
export function createNativeAdapters() {
  return {
    ...createPhonePorts({
      platform: Platform,
      linking: Linking,
      permissionsAndroid: PermissionsAndroid,
      scopedStorage: requireNativeModule('ScopedStorage'),
      hdrDisplay: requireNativeModule('HdrDisplay'),
      asyncStorage,
      base64,
      clipboard,
      crypto,
      imageResizer,
      keepAwake,
      nativeFs,
      picker,
      share,
      sqlite,
      videoThumbnails,
      Zeroconf,
    }),
    // Expo inlines these variables when it builds the bundle.
    embeddingService: createEmbeddingService({
      url: process.env.EXPO_PUBLIC_EMBEDDING_URL,
      modelName: process.env.EXPO_PUBLIC_EMBEDDING_MODEL,
    }),
    platformComponents: {
      Pager,
      Video: VideoPlayer,
      DateTimePickerModal,
      DragDropView: DragDropContentView,
    },
  };
}
