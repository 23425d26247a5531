import imageResizer from '@bam.tech/react-native-image-resizer';
import * as nativeFs from '@dr.pogodin/react-native-fs';
import * as sqlite from '@op-engineering/op-sqlite';
import asyncStorage from '@react-native-async-storage/async-storage';
import clipboard from '@react-native-clipboard/clipboard';
import * as picker from '@react-native-documents/picker';
import { requireNativeModule } from 'expo';
import * as haptics from 'expo-haptics';
import * as keepAwake from 'expo-keep-awake';
import * as videoThumbnails from 'expo-video-thumbnails';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import * as base64 from 'react-native-quick-base64';
import crypto from 'react-native-quick-crypto';
import share from 'react-native-share';
import Zeroconf from 'react-native-zeroconf';

/** The libraries and native modules that createPhonePorts wraps. */
export const nativeLibraries = {
  platform: Platform,
  appState: AppState,
  linking: Linking,
  permissionsAndroid: PermissionsAndroid,
  scopedStorage: requireNativeModule('ScopedStorage'),
  hdrDisplay: requireNativeModule('HdrDisplay'),
  asyncStorage,
  base64,
  clipboard,
  crypto,
  imageResizer,
  haptics,
  keepAwake,
  nativeFs,
  picker,
  share,
  sqlite,
  videoThumbnails,
  Zeroconf,
};
