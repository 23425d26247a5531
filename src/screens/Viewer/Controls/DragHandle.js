import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/atoms';
import { useProgressDialog, useToast } from '@/components/hooks';
import { useAppServices } from '@/store/AppContext';
import { useDragSource } from '@/store/queries/sharingQueries';
import { useViewableUri } from '@/store/queries/useViewableUri';

/**
 * A long press drags the file out of the app, without its location. A tap says so, and first
 * prepares a large file.
 */
function DragHandleView({ file, isDeferred = false }) {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const runWithProgress = useProgressDialog();
  const { DragDropView } = useAppServices().platformComponents;
  // Once the file can be shown, it exists and a cloud provider has downloaded it.
  const isReadable = Boolean(useViewableUri(file, { isEnabled: !isDeferred }).uri);
  const { source, isPreparing, prepareSource } = useDragSource(file, { isEnabled: isReadable });
  // Type `image` would send a decoded copy without its metadata.
  const draggableSources = isReadable && source?.uri ? [{ type: 'file', value: source.uri }] : [];

  async function showHint() {
    const prepared = source ?? (await runWithProgress(t('common:preparingShare'), prepareSource));
    showToast(
      prepared.uri
        ? `${t('viewer:drag.hint')} ${t('sharing:dragWithoutLocation')}`
        : t('sharing:dragRefused'),
    );
  }

  return (
    <DragDropView testID="drag-handle" draggableSources={draggableSources} allowedMimeTypes={[]}>
      <IconButton
        icon="gesture-tap-hold"
        label={t('viewer:drag.label')}
        isDisabled={!isReadable || isPreparing}
        onPress={() => showHint().catch(showError)}
      />
    </DragDropView>
  );
}

export const DragHandle = observer(DragHandleView);
