import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Checkbox } from '@/components/atoms';
import { ConfirmDialog, ListRow } from '@/components/molecules';
import { getBaseName } from '@/core/paths';
import { omitSidecars } from '@/services/fileOperations/planning/plans';
import { useStyles } from './styles';

const EXAMPLE_COUNT = 2;

const selectItems = (plan, role) => plan?.items.filter((item) => item.role === role) ?? [];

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

function getDeleteMode(permanentCount, count) {
  if (permanentCount === 0) {
    return 'trash';
  }
  return permanentCount === count ? 'permanent' : 'mixed';
}

/** Confirms a delete and asks about companions and sidecars. Closes with the plan to run. */
export function DeleteFilesDialog({ plan, planWithCompanions, message, children, onClose }) {
  const { t } = useTranslation();
  const [includesCompanions, setIncludesCompanions] = useState(false);
  // The sidecar of a duplicate may hold edits that the kept file lacks.
  const [includesSidecars, setIncludesSidecars] = useState(!plan.items.some((item) => item.kept));

  const planWithSidecars = includesCompanions ? planWithCompanions : plan;
  const chosenPlan = includesSidecars ? planWithSidecars : omitSidecars(planWithSidecars);
  const companions = selectItems(planWithCompanions, 'companion');
  const sidecars = selectItems(planWithSidecars, 'sidecar');
  const count = chosenPlan.items.length;
  const permanentCount = chosenPlan.items.filter((item) => item.isPermanent).length;
  const mode = getDeleteMode(permanentCount, count);
  const warnings = {
    permanent: t('operations:delete.permanent', { count }),
    mixed: t('operations:delete.mixed', { count: permanentCount }),
  };

  return (
    <ConfirmDialog
      title={t('operations:delete.title', { count })}
      rowIds={chosenPlan.items.map((item) => item.rowId).filter(Boolean)}
      message={message}
      warning={warnings[mode]}
      confirmTitle={t(`operations:delete.confirm.${mode}`)}
      isDestructive
      onClose={(isConfirmed) => onClose(isConfirmed ? chosenPlan : undefined)}
    >
      {children}
      {companions.length > 0 && (
        <OptionRow
          title={t('operations:delete.companions', { count: companions.length })}
          items={companions}
          isChecked={includesCompanions}
          onChange={setIncludesCompanions}
        />
      )}
      {sidecars.length > 0 && (
        <OptionRow
          title={t('operations:delete.sidecars', { count: sidecars.length })}
          items={sidecars}
          isChecked={includesSidecars}
          onChange={setIncludesSidecars}
        />
      )}
      {mode === 'trash' && <AppText>{t('operations:delete.trash', { count })}</AppText>}
    </ConfirmDialog>
  );
}
