import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { AppText, Button, SegmentedControl } from '@/components/atoms';
import { EmptyState, ScreenHeader, Section } from '@/components/molecules';
import { ScrollBody, TabScreenLayout, useSwitchTab } from '@/components/templates';
import { LEVELS } from '@/services/duplicates/createDuplicateService';
import { useAppStores } from '@/store/AppContext';
import { LastSearchCard } from './LastSearchCard';
import { SearchPanel } from './SearchPanel';
import { SourceChoices } from './SourceChoices';
import { useStyles } from './styles';
import { ToolRows } from './ToolRows';

function NoSourcesState() {
  const { t } = useTranslation();
  const switchTab = useSwitchTab();
  return (
    <EmptyState
      icon="content-duplicate"
      title={t('duplicates:noSources.title')}
      message={t('duplicates:noSources.message')}
    >
      <Button
        variant="primary"
        title={t('duplicates:noSources.action')}
        onPress={() => switchTab('Sources')}
      />
    </EmptyState>
  );
}

function DuplicatesScreenView() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { duplicates, sources } = useAppStores();

  return (
    <TabScreenLayout header={<ScreenHeader title={t('common:tabs.Duplicates')} />}>
      {sources.sources.length === 0 ? (
        <NoSourcesState />
      ) : (
        <ScrollBody>
          {!duplicates.isSearching && <LastSearchCard />}
          <SourceChoices />
          <Section title={t('duplicates:setup.level')} style={styles.section}>
            <SegmentedControl
              label={t('duplicates:setup.level')}
              options={LEVELS.map((level) => ({
                value: level,
                title: t(`duplicates:levels.${level}`),
              }))}
              value={duplicates.level}
              isDisabled={duplicates.isSearching}
              onChange={(level) => duplicates.setLevel(level)}
            />
            <AppText variant="caption" color="secondaryText">
              {t(`duplicates:levelDescriptions.${duplicates.level}`)}
            </AppText>
          </Section>
          <SearchPanel />
          <ToolRows />
        </ScrollBody>
      )}
    </TabScreenLayout>
  );
}

export const DuplicatesScreen = observer(DuplicatesScreenView);
