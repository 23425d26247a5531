import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ProgressBar } from '@/components/atoms';
import { useBackHandler } from '@/components/hooks/useBackHandler';
import { useThrottledState } from '@/components/hooks/useThrottledState';
import { Dialog } from '../Dialog/Dialog';

const APPEARANCE_DELAY_MS = 400;

/** Runs `task` and closes with its outcome in the form of Promise.allSettled. */
export function ProgressDialog({ title, task, onClose, children }) {
  const { t } = useTranslation();
  const [controller] = useState(() => new AbortController());
  const [progress, setProgress] = useThrottledState(null);
  const [isVisible, setIsVisible] = useState(false);
  const [isCancelling, setIsCancelling] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    const runTask = async () => task({ signal: controller.signal, onProgress: setProgress });
    Promise.allSettled([runTask()]).then(([outcome]) => onClose(outcome));
    return () => clearTimeout(timer);
  }, [controller, onClose, setProgress, task]);

  function cancelTask() {
    setIsCancelling(true);
    controller.abort();
  }

  useBackHandler(cancelTask, !isVisible);

  if (!isVisible) {
    return null;
  }
  return (
    <Dialog title={title} onDismiss={cancelTask}>
      <ProgressBar label={title} progress={progress} />
      {children}
      <Button title={t('common:cancel')} isBusy={isCancelling} onPress={cancelTask} />
    </Dialog>
  );
}
