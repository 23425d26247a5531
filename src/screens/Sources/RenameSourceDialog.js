import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '@/components/atoms';
import { Dialog, DialogButtonRow, TextField } from '@/components/molecules';
import { MAX_LABEL_LENGTH } from '@/services/sources/sourceLabels';
import { useAppServices } from '@/store/AppContext';
import { useFormatters } from '@/translations/useFormatters';

export function RenameSourceDialog({ source, onClose }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { sources } = useAppServices();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { label: source.name } });

  const submitLabel = handleSubmit(({ label }) =>
    sources
      .renameSource(source.id, label)
      .then(onClose, (error) => setError('label', { message: formatError(error) })),
  );

  return (
    <Dialog title={t('sources:rename.title')} onDismiss={onClose}>
      <Controller
        control={control}
        name="label"
        render={({ field, fieldState }) => (
          <TextField
            label={t('sources:rename.input')}
            value={field.value}
            errorText={fieldState.error?.message}
            maxLength={MAX_LABEL_LENGTH}
            autoFocus
            selectTextOnFocus
            onChangeText={field.onChange}
            onSubmitEditing={submitLabel}
          />
        )}
      />
      <AppText variant="caption" color="secondaryText">
        {t('sources:rename.note', { name: source.directoryName })}
      </AppText>
      <DialogButtonRow>
        <Button title={t('common:cancel')} onPress={() => onClose()} />
        <Button variant="primary" title={t('sources:actions.rename')} onPress={submitLabel} />
      </DialogButtonRow>
    </Dialog>
  );
}
