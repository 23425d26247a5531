import { useTranslation } from 'react-i18next';
import { AppText, Button } from '@/components/atoms';
import { useIsShortWindow } from '@/theme';
import { DialogButtonRow } from '../ButtonRow/ButtonRow';
import { Dialog } from '../Dialog/Dialog';
import { Notice } from '../Notice/Notice';
import { ThumbnailRow } from '../ThumbnailRow/ThumbnailRow';

/** Closes with true or false. Without `confirmTitle` it only informs. */
export function ConfirmDialog({
  title,
  message,
  warning,
  rowIds,
  totalCount,
  confirmTitle,
  cancelTitle,
  isDestructive = false,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const defaultCancelTitle = confirmTitle ? t('common:cancel') : t('common:close');
  const confirmButton = confirmTitle && (
    <Button
      variant={isDestructive ? 'danger' : 'primary'}
      title={confirmTitle}
      onPress={() => onClose(true)}
    />
  );
  const cancelButton = (
    <Button title={cancelTitle ?? defaultCancelTitle} onPress={() => onClose(false)} />
  );

  return (
    <Dialog title={title} onDismiss={() => onClose(false)}>
      {rowIds?.length > 0 && <ThumbnailRow rowIds={rowIds} totalCount={totalCount} />}
      {message && <AppText>{message}</AppText>}
      {children}
      {warning && <Notice title={warning} hasOutline={false} />}
      {isShortWindow ? (
        <DialogButtonRow>
          {cancelButton}
          {confirmButton}
        </DialogButtonRow>
      ) : (
        <>
          {confirmButton}
          {cancelButton}
        </>
      )}
    </Dialog>
  );
}
