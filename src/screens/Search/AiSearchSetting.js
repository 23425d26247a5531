import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Toggle } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import { ListRow } from '@/components/molecules';
import { useAppStores } from '@/store/AppContext';
import { EmbeddingProgress } from './EmbeddingProgress';
import { useStyles } from './styles';
import { useAiConsent } from './useAiConsent';

function AiSearchSettingView() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { embeddings, settings } = useAppStores();
  const { showError } = useToast();
  const enableAiSearch = useAiConsent();
  const { endpoint, isEnabled } = embeddings;

  const disableAiSearch = () => settings.updateSettings({ aiEnabled: false }).catch(showError);

  // Without an endpoint the row is plain text, so that the reason is not greyed with the switch.
  if (endpoint === null) {
    return (
      <ListRow
        title={t('search:setting.title')}
        subtitle={t('search:setting.noEndpoint')}
        trailing={
          <View
            accessible
            role="switch"
            aria-label={t('search:setting.title')}
            aria-checked={false}
            aria-disabled
            style={styles.disabled}
          >
            <Toggle isOn={false} />
          </View>
        }
      />
    );
  }
  return (
    <>
      <ListRow
        role="switch"
        aria-checked={isEnabled}
        title={t('search:setting.title')}
        subtitle={t('search:setting.statement', { host: endpoint.host })}
        trailing={<Toggle isOn={isEnabled} />}
        onPress={isEnabled ? disableAiSearch : enableAiSearch}
      />
      <EmbeddingProgress style={styles.settingProgress} />
    </>
  );
}

export const AiSearchSetting = observer(AiSearchSettingView);
