import { useTranslation } from 'react-i18next';
import { ListRow, Section } from '@/components/molecules';
import { useWaitingCounts } from '@/store/queries/sidecarQueries';
import { useFormatCounts } from './useFormatCounts';
import { useTransferActions } from './useTransferActions';

/** The part of Settings with Export and Import. */
export function TransferSection() {
  const { t } = useTranslation();
  const formatCounts = useFormatCounts();
  const { exportData, importData, showWaitingData } = useTransferActions();
  const { data: waitingCounts } = useWaitingCounts();
  const waitingText = waitingCounts ? formatCounts(waitingCounts) : '';

  return (
    <Section title={t('sidecars:transfer.title')}>
      <ListRow
        title={t('sidecars:transfer.export')}
        subtitle={t('sidecars:transfer.exportHint')}
        hasChevron
        onPress={exportData}
      />
      <ListRow
        title={t('sidecars:transfer.import')}
        subtitle={t('sidecars:transfer.importHint')}
        hasChevron
        onPress={importData}
      />
      {waitingText !== '' && (
        <ListRow
          title={t('sidecars:transfer.waitingRow')}
          subtitle={waitingText}
          hasChevron
          onPress={() => showWaitingData(waitingCounts)}
        />
      )}
    </Section>
  );
}
