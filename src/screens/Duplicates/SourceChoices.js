import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import { ListRow, Section } from '@/components/molecules';
import { useAppStores } from '@/store/AppContext';
import { useDirectoryRules } from '@/store/queries/duplicateQueries';
import { useFormatters } from '@/translations/useFormatters';

function SourceChoicesView() {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { formatNumber } = useFormatters();
  const { duplicates, sources } = useAppStores();
  const { data: rules = [] } = useDirectoryRules();

  function formatState({ id, kind }) {
    const rootRule = rules.find((rule) => rule.sourceId === id && rule.path === '');
    const state = sources.isAvailable(id)
      ? t(`duplicates:sourceKinds.${kind}`)
      : t('duplicates:setup.notConnected');
    return rootRule ? `${state} · ${t(`duplicates:ruleKinds.${rootRule.kind}`)}` : state;
  }

  return (
    <Section title={t('duplicates:setup.sources')}>
      {sources.sources.map((source) => {
        const isSelected = duplicates.selectedSourceIds.includes(source.id);
        return (
          <ListRow
            key={source.id}
            role="checkbox"
            aria-checked={isSelected}
            title={source.name}
            subtitle={formatState(source)}
            value={formatNumber(source.fileCount)}
            leading={<Checkbox checked={isSelected} />}
            isDisabled={duplicates.isSearching || !sources.isAvailable(source.id)}
            onPress={() => duplicates.toggleSource(source.id).catch(showError)}
          />
        );
      })}
    </Section>
  );
}

export const SourceChoices = observer(SourceChoicesView);
