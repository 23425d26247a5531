import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, SegmentedControl } from '@/components/atoms';
import { Dialog, DialogButtonRow, Section } from '@/components/molecules';
import { createPatternSchema } from '@/services/fileOperations/fileNames';
import { hasAnyToken, hasToken } from '@/services/fileOperations/namePattern';
import { createGroupNamer } from '@/services/fileOperations/planning/filingRules';
import {
  getNewNames,
  NUMBERING_ORDERS,
  sortForNumbering,
} from '@/services/fileOperations/planning/groupNames';
import { useFormatters } from '@/translations/useFormatters';
import { PatternField } from '../filing/PatternField';
import { useOperationTexts } from '../useOperationTexts';
import { FormField } from './FormField';
import { NameChanges } from './NameChanges';

const PREVIEW_COUNT = 4;
const MAX_DIGIT_COUNT = 6;

const getNames = ({ members }) => members.map((member) => member.name);

function previewChanges(groups, naming) {
  const getStem = createGroupNamer(groups, naming);
  return sortForNumbering(groups, naming.order)
    .slice(0, PREVIEW_COUNT)
    .flatMap((group, groupIndex) => {
      const stem = getStem(group, groupIndex);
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
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { formatName } = useOperationTexts();
  const schema = z.object({
    baseName: createPatternSchema(formatError),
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
  const { field: nameField, fieldState: nameState } = useController({ control, name: 'baseName' });
  const { field: orderField } = useController({ control, name: 'order' });
  const { data: naming } = schema.safeParse(useWatch({ control }));
  // An invalid number stays in view, because it keeps the form from being submitted.
  const hasCounter =
    !naming || !hasAnyToken(naming.baseName) || hasToken(naming.baseName, 'counter');
  const fileCount = groups.reduce((count, group) => count + group.members.length, 0);
  const submitNaming = handleSubmit((values) => onClose(values));

  return (
    <Dialog title={t('operations:rename.batchTitle', { count: fileCount })} onDismiss={onClose}>
      <Section title={t('operations:rename.name')}>
        <PatternField
          label={t('operations:rename.name')}
          value={nameField.value}
          errorText={nameState.error?.message}
          autoFocus
          selectTextOnFocus
          submitBehavior="submit"
          onChange={nameField.onChange}
          onSubmitEditing={submitNaming}
        />
      </Section>
      {hasCounter && (
        <>
          <FormField
            control={control}
            name="firstNumber"
            label={t('operations:rename.firstNumber')}
            inputMode="numeric"
            maxLength={MAX_DIGIT_COUNT}
            onSubmitEditing={submitNaming}
          />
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
        </>
      )}
      {naming && (
        <NameChanges
          title={t('operations:rename.preview')}
          changes={previewChanges(groups, naming)}
          totalCount={fileCount}
        />
      )}
      <DialogButtonRow>
        <Button title={t('common:cancel')} onPress={() => onClose()} />
        <Button variant="primary" title={t('operations:kinds.rename')} onPress={submitNaming} />
      </DialogButtonRow>
    </Dialog>
  );
}
