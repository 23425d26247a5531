import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, ProgressBar } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { useAppStores } from '@/store/AppContext';
import { useFormatters } from '@/translations/useFormatters';
import { useStyles } from './styles';

function SearchProgress({ status, onCancel }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const title = t(`duplicates:phases.${status.phase}`, { count: status.fileCount });

  return (
    <View style={styles.progress}>
      <View style={styles.progressTexts}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {status.groupCount !== null && (
          <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
            {t('duplicates:setup.groupsSoFar', { count: status.groupCount })}
          </AppText>
        )}
      </View>
      <ProgressBar label={title} progress={status.progress} />
      <Button size="small" title={t('common:cancel')} onPress={onCancel} />
    </View>
  );
}

/** Starts the search, or shows its progress. */
function SearchPanelView() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const navigation = useNavigation();
  const { duplicates } = useAppStores();
  const { searchStatus, searchError, selectedSourceIds } = duplicates;

  async function startSearch() {
    if ((await duplicates.startSearch()) && navigation.isFocused()) {
      navigation.navigate('DuplicateReview');
    }
  }

  return (
    <View style={styles.panel}>
      {searchError && <Notice title={formatError(searchError)} hasOutline={false} />}
      {searchStatus ? (
        <SearchProgress status={searchStatus} onCancel={() => duplicates.cancelSearch()} />
      ) : (
        <Button
          variant="primary"
          title={
            selectedSourceIds.length > 0
              ? t('duplicates:setup.start')
              : t('duplicates:setup.selectSource')
          }
          isDisabled={selectedSourceIds.length === 0}
          onPress={startSearch}
        />
      )}
    </View>
  );
}

export const SearchPanel = observer(SearchPanelView);
