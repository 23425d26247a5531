import { View } from 'react-native';
import { useAppServices } from '@/store/AppContext';

/**
 * expo-drag-drop-content-view through HTML drag and drop. A dropped file is copied to the app's
 * cache, as on iOS. A drag carries the URIs of `draggableSources` as `text/uri-list`.
 */
export function DragDropView({
  draggableSources = [],
  onDrop,
  onEnter,
  onExit,
  children,
  ...viewProps
}) {
  const { appStorage } = useAppServices();

  async function importFile(file) {
    const uri = `${appStorage.cacheDirectoryUri}/${crypto.randomUUID()}`;
    await appStorage.writeFile(uri, new Uint8Array(await file.arrayBuffer()));
    return { uri, type: file.type, fileName: file.name };
  }

  async function handleDrop(event) {
    event.preventDefault();
    const text = event.dataTransfer.getData('text/plain');
    const assets = await Promise.all([...event.dataTransfer.files].map(importFile));
    onDrop?.({ assets: assets.length > 0 ? assets : [{ type: 'text', text }] });
  }

  function handleDragStart({ dataTransfer }) {
    dataTransfer.setData('text/uri-list', draggableSources.map(({ value }) => value).join('\r\n'));
  }

  const isFromOutside = (event) => !event.currentTarget.contains(event.relatedTarget);

  return (
    <div
      draggable={draggableSources.length > 0}
      onDragStart={handleDragStart}
      onDragEnter={(event) => isFromOutside(event) && onEnter?.()}
      onDragLeave={(event) => isFromOutside(event) && onExit?.()}
      onDragOver={(event) => event.preventDefault()}
      onDrop={handleDrop}
    >
      <View {...viewProps}>{children}</View>
    </div>
  );
}
