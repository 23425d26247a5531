import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { ScreenLayout } from '@/components/templates';
import { useFormatters } from '@/translations/useFormatters';

export function LaunchFailureScreen({ error, onRetry, onRecover, onDeleteIndex }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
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
        <EmptyState
          icon="alert-outline"
          title={t('common:startFailed')}
          message={formatError(error)}
        >
          <Button variant="primary" title={t('common:retry')} onPress={onRetry} />
          {error.code === 'DATABASE_ERROR' && (
            <Button title={t('common:rebuild.action')} onPress={onDeleteIndex} />
          )}
        </EmptyState>
      )}
    </ScreenLayout>
  );
}
