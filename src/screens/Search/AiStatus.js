import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon } from '@/components/atoms';
import { useAppStores } from '@/store/AppContext';
import { EmbeddingProgress } from './EmbeddingProgress';
import { useStyles } from './styles';
import { TextButton } from './TextButton';
import { useAiConsent } from './useAiConsent';

/** Says in one line that AI search is off or missing, or shows how far it is prepared. */
function AiStatusView({ message }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { endpoint, isEnabled } = useAppStores().embeddings;
  const enableAiSearch = useAiConsent();

  if (isEnabled) {
    return <EmbeddingProgress style={styles.statusProgress} />;
  }
  return (
    <View>
      <View style={styles.statusRow}>
        <Icon name="creation-outline" size={20} color="secondaryText" />
        <AppText variant="caption" color="secondaryText" style={styles.statusText}>
          {endpoint ? t('search:aiOff') : t('search:aiMissing')}
        </AppText>
        {endpoint && (
          <TextButton
            title={t('search:consent.confirm')}
            label={t('search:turnOnAi')}
            onPress={enableAiSearch}
          />
        )}
      </View>
      {message && (
        <AppText variant="caption" color="secondaryText">
          {message}
        </AppText>
      )}
    </View>
  );
}

export const AiStatus = observer(AiStatusView);
