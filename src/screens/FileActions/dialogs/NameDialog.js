import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/atoms';
import { Dialog, DialogButtonRow } from '@/components/molecules';
import { createStemSchema } from '@/services/fileOperations/fileNames';
import { useFormatters } from '@/translations/useFormatters';
import { FormField } from './FormField';

/**
 * Asks for a name and closes with `{ baseName }`, or with the result of `onSubmit({ baseName })`,
 * whose error is shown at the field. `renderPreview(text)` is placed below a valid name.
 */
export function NameDialog({
  title,
  confirmTitle,
  baseName = '',
  extension = '',
  renderPreview,
  onSubmit = async (naming) => naming,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { baseName },
    mode: 'onChange',
    resolver: zodResolver(z.object({ baseName: createStemSchema(extension, formatError) })),
  });
  const text = useWatch({ control, name: 'baseName' });

  const submitName = handleSubmit((naming) =>
    onSubmit(naming).then(onClose, (error) =>
      setError('baseName', { message: formatError(error) }),
    ),
  );

  return (
    <Dialog title={title} onDismiss={onClose}>
      <FormField
        control={control}
        name="baseName"
        label={t('operations:rename.name')}
        suffix={extension || undefined}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitName}
      />
      {!formState.errors.baseName && renderPreview?.(text.trim())}
      <DialogButtonRow>
        <Button title={t('common:cancel')} onPress={() => onClose()} />
        <Button
          variant="primary"
          title={confirmTitle}
          isBusy={formState.isSubmitting}
          onPress={submitName}
        />
      </DialogButtonRow>
    </Dialog>
  );
}
