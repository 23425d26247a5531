import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button, SegmentedControl } from '@/components/atoms';
import { ButtonRow, Dialog } from '@/components/molecules';
import {
  buildNumberedStem,
  createStemSchema,
  removeTypedExtension,
} from '@/services/fileOperations/fileNames';
import {
  getNewNames,
  NUMBERING_ORDERS,
  sortForNumbering,
} from '@/services/fileOperations/planning/groupNames';
import { useFormatters } from '@/translations/useFormatters';
import { useOperationTexts } from '../useOperationTexts';
import { FormField } from './FormField';
import { NameChanges } from './NameChanges';
import { useStyles } from './styles';

const PREVIEW_COUNT = 4;
const MAX_DIGIT_COUNT = 6;
const LONGEST_TAIL = ` ${'0'.repeat(MAX_DIGIT_COUNT + 1)}.jpeg.xmp`;

const getNames = ({ members }) => members.map((member) => member.name);

function previewChanges(groups, naming) {
  const baseName = removeTypedExtension(naming.baseName, getNames(groups[0]));
  return sortForNumbering(groups, naming.order)
    .slice(0, PREVIEW_COUNT)
    .flatMap((group, groupIndex) => {
      const stem = buildNumberedStem({ ...naming, baseName }, groupIndex, groups.length);
      const newNames = getNewNames(group.members, () => stem);
      return getNames(group).map((oldName, index) => ({ oldName, newName: newNames[index] }));
    })
    .slice(0, PREVIEW_COUNT);
}

/** Asks for the naming of several groups, and closes with `{ baseName, firstNumber, order }`. */
export function BatchRenameDialog({
  groups,
  baseName,
  firstNumber = 1,
  order = NUMBERING_ORDERS[0],
  onClose,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { formatName } = useOperationTexts();
  const schema = z.object({
    baseName: createStemSchema(LONGEST_TAIL, formatError),
    firstNumber: z.string().regex(/^\d+$/, t('operations:rename.invalidNumber')).transform(Number),
    order: z.enum(NUMBERING_ORDERS),
  });
  const { control, handleSubmit } = useForm({
    defaultValues: {
      baseName: baseName ?? formatName(groups[0].directory),
      firstNumber: String(firstNumber),
      order,
    },
    mode: 'onChange',
    resolver: zodResolver(schema),
  });
  const { field: orderField } = useController({ control, name: 'order' });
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
      <SegmentedControl
        label={t('operations:rename.order')}
        options={NUMBERING_ORDERS.map((value) => ({
          value,
          title: t(`operations:rename.orders.${value}.title`),
          label: t(`operations:rename.orders.${value}.label`),
        }))}
        value={orderField.value}
        onChange={orderField.onChange}
      />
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
