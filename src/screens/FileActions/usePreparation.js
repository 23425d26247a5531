import { useTranslation } from 'react-i18next';
import { useProgressDialog } from '@/components/hooks';
import { throwIfCancelled } from '@/core/errors';

/**
 * Returns `prepare(task)`, which runs a step before an operation behind a progress dialog. It
 * rejects after Cancel even if `task` finishes, so that the flow does not go on.
 */
export function usePreparation() {
  const { t } = useTranslation();
  const runWithProgress = useProgressDialog();

  return (task) =>
    runWithProgress(t('operations:progress.preparing'), async (options) => {
      const result = await task(options);
      throwIfCancelled(options.signal);
      return result;
    });
}
