import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Checkbox } from '@/components/atoms';
import { Dialog, ListRow, ThumbnailRow } from '@/components/molecules';
import { getBaseName } from '@/core/paths';
import { omitSidecars } from '@/services/fileOperations/planning/plans';
import { CopyNotes } from './CopyNotes';
import { MethodButtons } from './MethodButtons';
import { PairPartChoice } from './PairPartChoice';
import { useStyles } from './styles';
import { summarizeDeletedFiles } from './summarizeDeletedFiles';
import { useChosenSelection } from './useChosenSelection';
import { useConfirmationTexts } from './useConfirmationTexts';

const EXAMPLE_COUNT = 2;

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
 * Confirms the delete of files, duplicates or a directory. `selection` is `{ plan, deletedFiles }`.
 * `loadSelection(name)` resolves with that of one of `partNames`, or of "companions", which adds the
 * items `companions`. `directoryRemovals` are offered as further items. Closes with `{ plan, method }`.
 */
export function DeleteDialog({
  selection,
  companions = [],
  partNames = [],
  loadSelection,
  directoryRemovals = [],
  hasSidecarCopies = false,
  message,
  children,
  onClose,
}) {
  const { t } = useTranslation();
  const {
    choice,
    selection: chosenSelection,
    changeChoice,
  } = useChosenSelection(selection, loadSelection);
  const [includesDirectories, setIncludesDirectories] = useState(false);
  // The sidecar of a duplicate may hold edits that the kept file lacks.
  const [includesSidecars, setIncludesSidecars] = useState(
    () => hasSidecarCopies || !selection.plan.items.some((item) => item.kept),
  );
  const { plan, summary } = useMemo(() => {
    const isIncluded = (file) => includesSidecars || !file.isSidecar;
    return {
      plan: includesSidecars ? chosenSelection.plan : omitSidecars(chosenSelection.plan),
      summary: summarizeDeletedFiles(chosenSelection.deletedFiles.filter(isIncluded)),
    };
  }, [chosenSelection, includesSidecars]);
  const { title, contents, explanation, permanentTitle } = useConfirmationTexts(plan, summary);
  const sidecars = hasSidecarCopies
    ? []
    : chosenSelection.plan.items.filter((item) => item.role === 'sidecar');

  function chooseMethod(method) {
    const items = includesDirectories ? plan.items.concat(directoryRemovals) : plan.items;
    onClose(method && { plan: { ...plan, items }, method });
  }

  return (
    <Dialog title={title} onDismiss={() => onClose()}>
      {summary.rowIds.length > 0 && <ThumbnailRow rowIds={summary.rowIds} />}
      <AppText>{message ? `${contents} ${message}` : contents}</AppText>
      {children}
      {partNames.length > 0 && (
        <PairPartChoice
          partNames={partNames}
          value={choice.partName}
          onChange={(partName) => changeChoice({ partName })}
        />
      )}
      {companions.length > 0 && choice.partName === 'all' && (
        <OptionRow
          title={t('trash:delete.companions', { count: companions.length })}
          items={companions}
          isChecked={choice.includesCompanions}
          onChange={(includesCompanions) => changeChoice({ includesCompanions })}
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
      {directoryRemovals.length > 0 && (
        <OptionRow
          title={t('trash:delete.emptiedDirectories', { count: directoryRemovals.length })}
          items={directoryRemovals}
          isChecked={includesDirectories}
          onChange={setIncludesDirectories}
        />
      )}
      {summary.fileCount > 0 && <CopyNotes summary={summary} hasSidecarCopies={hasSidecarCopies} />}
      <AppText variant="caption" color="secondaryText">
        {explanation}
      </AppText>
      <MethodButtons permanentTitle={permanentTitle} onChoose={chooseMethod} />
    </Dialog>
  );
}
