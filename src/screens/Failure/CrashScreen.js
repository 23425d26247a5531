import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { ScreenLayout } from '@/components/templates';

/** Replaces the navigator after a screen threw. The services and their jobs keep running. */
export function CrashScreen({ onReset }) {
  const { t } = useTranslation();
  return (
    <ScreenLayout>
      <EmptyState
        icon="image-broken-variant"
        title={t('common:crash.title')}
        message={t('common:crash.message')}
      >
        <Button variant="primary" title={t('common:crash.action')} onPress={onReset} />
      </EmptyState>
    </ScreenLayout>
  );
}
