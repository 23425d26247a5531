import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { useFormatters } from '@/translations/useFormatters';
import { EmptyState } from '../EmptyState/EmptyState';

export function ErrorState({ title, error, onRetry }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  return (
    <EmptyState
      icon="alert-outline"
      title={title ?? t('common:loadFailed')}
      message={formatError(error)}
    >
      <Button variant="primary" title={t('common:retry')} onPress={() => onRetry()} />
    </EmptyState>
  );
}
