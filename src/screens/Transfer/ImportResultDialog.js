import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/atoms';
import { ConfirmDialog, Notice } from '@/components/molecules';
import { useFormatCounts } from './useFormatCounts';

export function ImportResultDialog({ photoCount, directoryCount, waitingCounts, onClose }) {
  const { t } = useTranslation();
  const formatCounts = useFormatCounts();
  const waitingText = formatCounts(waitingCounts);
  const hasMatches = waitingCounts.photoCount < photoCount;
  return (
    <ConfirmDialog
      title={t('sidecars:transfer.imported')}
      cancelTitle={t('common:done')}
      onClose={onClose}
    >
      <AppText variant="bodyStrong">
        {`${t('sidecars:transfer.contents')}: ${formatCounts({ photoCount, directoryCount })}`}
      </AppText>
      {hasMatches && <AppText>{t('sidecars:transfer.merged')}</AppText>}
      {waitingText !== '' && (
        <Notice
          icon="timer-sand"
          iconColor="foreground"
          hasOutline={false}
          title={`${t('sidecars:transfer.waiting')}: ${waitingText}`}
          message={t('sidecars:transfer.waitingHint')}
        />
      )}
    </ConfirmDialog>
  );
}
