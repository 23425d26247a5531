import { reaction } from 'mobx';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useProgressDialog, useToast } from '@/components/hooks';
import { EVENTS } from '@/core/events';
import { useAppServices, useAppStores } from '@/store/AppContext';
import { ActivityDetails } from './dialogs/ActivityDetails';
import { useOperationRunner } from './useOperationRunner';

/** Shows the progress and the result of operations that are resumed after an interruption. */
export function OperationMonitor() {
  const { t } = useTranslation();
  const { events, fileOperations } = useAppServices();
  const store = useAppStores().fileOperations;
  const { showError } = useToast();
  const { reportOperation } = useOperationRunner();
  const runWithProgress = useProgressDialog();

  const showProgress = useEffectEvent((cancelRecovery) => {
    if (cancelRecovery) {
      const followRecovery = (options) => store.followRecovery(cancelRecovery, options);
      runWithProgress(t('operations:progress.recovery'), followRecovery, <ActivityDetails />);
    }
  });

  const showResults = useEffectEvent(async () => {
    for (const operation of fileOperations.takeRecoveredOperations()) {
      await reportOperation(operation).catch(showError);
    }
  });

  useEffect(() => {
    const handleRecovered = () => showResults();
    handleRecovered();
    events.on(EVENTS.operationRecovered, handleRecovered);
    const stopReaction = reaction(
      () => store.cancelRecovery,
      (cancelRecovery) => showProgress(cancelRecovery),
      { fireImmediately: true },
    );
    return () => {
      events.off(EVENTS.operationRecovered, handleRecovered);
      stopReaction();
    };
  }, [events, store]);

  return null;
}
