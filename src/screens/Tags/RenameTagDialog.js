import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '@/components/atoms';
import { Dialog, DialogButtonRow, TextField } from '@/components/molecules';
import { MAX_TAG_LENGTH } from '@/services/tags/createTagService';
import { useAppServices } from '@/store/AppContext';
import { useFormatters } from '@/translations/useFormatters';
import { findTag } from './tagMatching';

export function RenameTagDialog({ tag, tagCounts, onClose }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { tags } = useAppServices();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { name: tag } });
  const matchingTag = findTag(tagCounts, useWatch({ control, name: 'name' }));
  const isMerge = matchingTag !== undefined && matchingTag !== tag;

  const submitName = handleSubmit(({ name }) =>
    tags
      .renameTag(tag, name)
      .then(onClose, (error) => setError('name', { message: formatError(error) })),
  );

  return (
    <Dialog title={t('tags:rename.title')} onDismiss={onClose}>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            label={t('tags:rename.input')}
            value={field.value}
            errorText={fieldState.error?.message}
            maxLength={MAX_TAG_LENGTH}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={field.onChange}
            onSubmitEditing={submitName}
          />
        )}
      />
      {isMerge && <AppText>{t('tags:rename.mergeNote', { tag: matchingTag })}</AppText>}
      <DialogButtonRow>
        <Button title={t('common:cancel')} onPress={() => onClose()} />
        <Button
          variant="primary"
          title={isMerge ? t('tags:rename.merge') : t('tags:rename.action')}
          onPress={submitName}
        />
      </DialogButtonRow>
    </Dialog>
  );
}
