import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/atoms';
import { ButtonRow, Dialog } from '@/components/molecules';
import {
  buildNumberedStem,
  createStemSchema,
  getExtensions,
} from '@/services/fileOperations/fileNames';
import { useFormatters } from '@/translations/useFormatters';
import { useOperationTexts } from '../useOperationTexts';
import { FormField } from './FormField';
import { NameChanges } from './NameChanges';
import { useStyles } from './styles';

const PREVIEW_COUNT = 4;
const MAX_DIGIT_COUNT = 6;
const LONGEST_TAIL = ` ${'0'.repeat(MAX_DIGIT_COUNT + 1)}.jpeg.xmp`;

function previewChanges(groups, naming) {
  return groups
    .slice(0, PREVIEW_COUNT)
    .flatMap(({ members }, index) =>
      members.map(({ name }) => ({
        oldName: name,
        newName: buildNumberedStem(naming, index, groups.length) + getExtensions(name),
      })),
    )
    .slice(0, PREVIEW_COUNT);
}

/** Asks for a base name and a first number, and closes with `{ baseName, firstNumber }`. */
export function BatchRenameDialog({ groups, baseName, firstNumber = 1, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { formatName } = useOperationTexts();
  const schema = z.object({
    baseName: createStemSchema(LONGEST_TAIL, formatError),
    firstNumber: z.string().regex(/^\d+$/, t('operations:rename.invalidNumber')).transform(Number),
  });
  const { control, handleSubmit } = useForm({
    defaultValues: {
      baseName: baseName ?? formatName(groups[0].directory),
      firstNumber: String(firstNumber),
    },
    mode: 'onChange',
    resolver: zodResolver(schema),
  });
  const { data: naming } = schema.safeParse(useWatch({ control }));
  const fileCount = groups.reduce((count, group) => count + group.members.length, 0);
  const submitNaming = handleSubmit((values) => onClose(values));

  return (
    <Dialog title={t('operations:rename.batchTitle', { count: fileCount })} onDismiss={onClose}>
      <View style={styles.fieldRow}>
        <FormField
          control={control}
          name="baseName"
          label={t('operations:rename.name')}
          autoFocus
          selectTextOnFocus
          onSubmitEditing={submitNaming}
          style={styles.nameField}
        />
        <FormField
          control={control}
          name="firstNumber"
          label={t('operations:rename.firstNumber')}
          inputMode="numeric"
          maxLength={MAX_DIGIT_COUNT}
          onSubmitEditing={submitNaming}
          style={styles.numberField}
        />
      </View>
      {naming && (
        <NameChanges
          title={t('operations:rename.preview')}
          changes={previewChanges(groups, naming)}
          totalCount={fileCount}
        />
      )}
      <ButtonRow>
        <Button title={t('common:cancel')} onPress={() => onClose()} />
        <Button variant="primary" title={t('operations:kinds.rename')} onPress={submitNaming} />
      </ButtonRow>
    </Dialog>
  );
}
