import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Checkbox } from '@/components/atoms';
import { Dialog, ListRow, ThumbnailRow } from '@/components/molecules';
import { getBaseName } from '@/core/paths';
import { omitSidecars } from '@/services/fileOperations/planning/plans';
import { CopyNotes } from './CopyNotes';
import { MethodButtons } from './MethodButtons';
import { useStyles } from './styles';
import { summarizeDeletedFiles } from './summarizeDeletedFiles';
import { useConfirmationTexts } from './useConfirmationTexts';

const EXAMPLE_COUNT = 2;

const selectItems = (selection, role) =>
  selection?.plan.items.filter((item) => item.role === role) ?? [];

function OptionRow({ title, items, isChecked, onChange }) {
  const styles = useStyles();
  const names = items.slice(0, EXAMPLE_COUNT).map((item) => getBaseName(item.from.path));
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={<Checkbox checked={isChecked} />}
      title={title}
      subtitle={[...names, ...(items.length > names.length ? ['…'] : [])].join(', ')}
      onPress={() => onChange(!isChecked)}
      style={styles.option}
    />
  );
}

/**
 * Confirms the delete of files, duplicates or a directory. `selection` and the optional
 * `selectionWithCompanions` are `{ plan, deletedFiles }`. Closes with `{ plan, method }`.
 */
export function DeleteDialog({ selection, selectionWithCompanions, message, children, onClose }) {
  const { t } = useTranslation();
  const [includesCompanions, setIncludesCompanions] = useState(false);
  // The sidecar of a duplicate may hold edits that the kept file lacks.
  const [includesSidecars, setIncludesSidecars] = useState(
    () => !selection.plan.items.some((item) => item.kept),
  );
  const chosenSelection = includesCompanions ? selectionWithCompanions : selection;
  const { plan, summary } = useMemo(() => {
    const isIncluded = (file) => includesSidecars || !file.isSidecar;
    return {
      plan: includesSidecars ? chosenSelection.plan : omitSidecars(chosenSelection.plan),
      summary: summarizeDeletedFiles(chosenSelection.deletedFiles.filter(isIncluded)),
    };
  }, [chosenSelection, includesSidecars]);
  const { title, contents, explanation, permanentTitle } = useConfirmationTexts(plan, summary);
  const companions = selectItems(selectionWithCompanions, 'companion');
  const sidecars = selectItems(chosenSelection, 'sidecar');

  return (
    <Dialog title={title} onDismiss={() => onClose()}>
      {summary.rowIds.length > 0 && <ThumbnailRow rowIds={summary.rowIds} />}
      <AppText>{message ? `${contents} ${message}` : contents}</AppText>
      {children}
      {companions.length > 0 && (
        <OptionRow
          title={t('trash:delete.companions', { count: companions.length })}
          items={companions}
          isChecked={includesCompanions}
          onChange={setIncludesCompanions}
        />
      )}
      {sidecars.length > 0 && (
        <OptionRow
          title={t('trash:delete.sidecars', { count: sidecars.length })}
          items={sidecars}
          isChecked={includesSidecars}
          onChange={setIncludesSidecars}
        />
      )}
      {summary.fileCount > 0 && <CopyNotes summary={summary} />}
      <AppText variant="caption" color="secondaryText">
        {explanation}
      </AppText>
      <MethodButtons
        permanentTitle={permanentTitle}
        onChoose={(method) => onClose(method && { plan, method })}
      />
    </Dialog>
  );
}
