import { DragDropContentView } from 'expo-drag-drop-content-view';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import Pager from 'react-native-pager-view';
import VideoPlayer from 'react-native-video';
import { createPhonePorts } from './createPhonePorts';
import { createEmbeddingService } from './embeddingService';
import { nativeLibraries } from './nativeLibraries';

/** Returns the phone's implementation of every port in docs/ports.md. */
export function createNativeAdapters() {
  return {
    ...createPhonePorts(nativeLibraries),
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
