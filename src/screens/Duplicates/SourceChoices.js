import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '@/components/atoms';
import { ListRow, Section } from '@/components/molecules';
import { useAppStores } from '@/store/AppContext';
import { useFormatters } from '@/translations/useFormatters';
import { useDirectoryRules } from './queries';

function SourceChoicesView() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { duplicates, sources } = useAppStores();
  const { data: rules = [] } = useDirectoryRules();

  function describeSource({ id, fileCount }) {
    if (!sources.isAvailable(id)) {
      return t('duplicates:setup.notConnected');
    }
    const rootRule = rules.find((rule) => rule.sourceId === id && rule.path === '');
    const count = formatNumber(fileCount);
    return rootRule ? `${t(`duplicates:ruleKinds.${rootRule.kind}`)} · ${count}` : count;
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
            value={describeSource(source)}
            leading={<Checkbox checked={isSelected} />}
            isDisabled={duplicates.isSearching || !sources.isAvailable(source.id)}
            onPress={() => duplicates.toggleSource(source.id)}
          />
        );
      })}
    </Section>
  );
}

export const SourceChoices = observer(SourceChoicesView);
