import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { EmptyState, ErrorState } from '@/components/molecules';
import { ScreenLayout } from '@/components/templates';

export function LaunchFailureScreen({ error, onRetry, onRecover }) {
  const { t } = useTranslation();
  return (
    <ScreenLayout>
      {error.code === 'USER_DATA_DAMAGED' ? (
        <EmptyState
          icon="database-alert-outline"
          title={t('common:damage.title')}
          message={t('common:damage.message')}
        >
          <Button variant="primary" title={t('common:damage.recover')} onPress={onRecover} />
          <Button title={t('common:retry')} onPress={onRetry} />
        </EmptyState>
      ) : (
        <ErrorState title={t('common:startFailed')} error={error} onRetry={onRetry} />
      )}
    </ScreenLayout>
  );
}
