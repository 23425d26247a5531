import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import { useViewableUri } from '@/components/molecules/ZoomableImage/useViewableUri';
import { useAppServices } from '@/store/AppContext';

/** A long press drags the original file out of the app; a tap says so. */
function DragHandleView({ file, isDeferred = false }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { platformComponents, sources } = useAppServices();
  const { DragDropView } = platformComponents;
  // Once the file can be shown, it exists and a cloud provider has downloaded it.
  const isReadable = Boolean(useViewableUri(file, { isEnabled: !isDeferred }).uri);
  // Type `image` would send a decoded copy without its metadata.
  const draggableSources = isReadable ? [{ type: 'file', value: sources.getEntryUri(file) }] : [];

  return (
    <DragDropView testID="drag-handle" draggableSources={draggableSources} allowedMimeTypes={[]}>
      <IconButton
        icon="cursor-move"
        label={t('viewer:drag.label')}
        isDisabled={!isReadable}
        onPress={() => showToast(t('viewer:drag.hint'))}
      />
    </DragDropView>
  );
}

export const DragHandle = observer(DragHandleView);
