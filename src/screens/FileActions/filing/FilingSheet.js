import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SegmentedControl } from '@/components/atoms';
import { useDebouncedValue } from '@/components/hooks';
import { ListRow, Section } from '@/components/molecules';
import { getParentPath } from '@/core/paths';
import { SOURCE_KIND_ICONS } from '@/screens/sourceKindIcons';
import { findPatternError } from '@/services/fileOperations/fileNames';
import { DIRECTORY_SCHEMES } from '@/services/fileOperations/planning/filingRules';
import { useAppServices } from '@/store/AppContext';
import { useFilingGroupsQuery, useFilingPlanQuery } from '@/store/queries/operationQueries';
import { useFormatters } from '@/translations/useFormatters';
import { useOperationTexts } from '../useOperationTexts';
import { FilingPreview } from './FilingPreview';
import { FormSheet } from './FormSheet';
import { PatternField } from './PatternField';

function DestinationRow({ destination, onPress }) {
  const { t } = useTranslation();
  const { sources } = useAppServices();
  const { formatLocation, formatName } = useOperationTexts();
  const { sourceId, path } = destination;
  return (
    <ListRow
      icon={SOURCE_KIND_ICONS[sources.getSource(sourceId)?.kind]}
      title={formatName(destination)}
      subtitle={path === '' ? undefined : formatLocation({ sourceId, path: getParentPath(path) })}
      label={t('operations:filing.destination', { path: formatLocation(destination) })}
      hasChevron
      onPress={onPress}
    />
  );
}

/**
 * Asks where and under which names the groups of `loadGroups` are moved or copied. Closes with
 * `{ groups, destination, filing, plan }`; `plan` is that of the preview, unless it is still being made.
 * `chooseDestination(current)` resolves with another destination, or with undefined.
 */
export function FilingSheet({
  kind,
  loadGroups,
  initialDestination,
  initialScheme = DIRECTORY_SCHEMES[0],
  chooseDestination,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const [destination, setDestination] = useState(initialDestination);
  const [scheme, setScheme] = useState(initialScheme);
  const [baseName, setBaseName] = useState('');
  const filing = { scheme, baseName, undatedName: t('operations:filing.undatedName') };
  const patternError = baseName.trim() === '' ? null : findPatternError(baseName);
  const previewName = useDebouncedValue(patternError ? '' : baseName);
  const previewFiling = { ...filing, baseName: previewName };
  const grouping = useFilingGroupsQuery(loadGroups);
  const { groups, fileCount } = grouping.query.data ?? {};
  const planning = useFilingPlanQuery({ kind, groups, destination, filing: previewFiling });
  const { query, progress } = groups ? planning : grouping;
  const isPreviewCurrent = previewName === baseName && !query.isFetching;

  async function changeDestination() {
    setDestination((await chooseDestination(destination)) ?? destination);
  }

  function submitFiling() {
    onClose({ groups, destination, filing, plan: isPreviewCurrent ? query.data?.plan : undefined });
  }

  const submitButton = (
    <Button
      variant="primary"
      title={t(`operations:kinds.${kind}`)}
      isDisabled={!groups || patternError !== null || (isPreviewCurrent && query.isError)}
      onPress={submitFiling}
    />
  );

  return (
    <FormSheet
      title={
        groups
          ? t(`operations:filing.title.${kind}`, { count: fileCount })
          : t(`operations:kinds.${kind}`)
      }
      submitButton={submitButton}
      onDismiss={onClose}
    >
      <DestinationRow destination={destination} onPress={changeDestination} />
      <Section title={t('operations:filing.schemeTitle')}>
        <SegmentedControl
          label={t('operations:filing.schemeTitle')}
          options={DIRECTORY_SCHEMES.map((value) => ({
            value,
            title: t(`operations:filing.schemes.${value}`),
          }))}
          value={scheme}
          onChange={setScheme}
        />
      </Section>
      <Section title={t('operations:filing.namesTitle')}>
        <PatternField
          label={t('operations:rename.name')}
          placeholder={t('operations:filing.keepNames')}
          value={baseName}
          errorText={patternError ? formatError(patternError) : undefined}
          onChange={setBaseName}
        />
      </Section>
      {!patternError && (
        <FilingPreview
          kind={kind}
          filing={previewFiling}
          query={query}
          progress={progress}
          pendingText={
            groups ? t('operations:filing.checking') : t('operations:progress.preparing')
          }
        />
      )}
    </FormSheet>
  );
}
