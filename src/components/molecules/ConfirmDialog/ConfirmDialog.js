import { useTranslation } from 'react-i18next';
import { AppText, Button } from '@/components/atoms';
import { DialogChoices } from '../ButtonRow/ButtonRow';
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
  const defaultCancelTitle = confirmTitle ? t('common:cancel') : t('common:close');

  return (
    <Dialog title={title} onDismiss={() => onClose(false)}>
      {rowIds?.length > 0 && <ThumbnailRow rowIds={rowIds} totalCount={totalCount} />}
      {message && <AppText>{message}</AppText>}
      {children}
      {warning && <Notice title={warning} hasOutline={false} />}
      <DialogChoices>
        {confirmTitle && (
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            title={confirmTitle}
            onPress={() => onClose(true)}
          />
        )}
        <Button title={cancelTitle ?? defaultCancelTitle} onPress={() => onClose(false)} />
      </DialogChoices>
    </Dialog>
  );
}
