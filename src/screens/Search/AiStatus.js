import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { useAppStores } from '@/store/AppContext';
import { EmbeddingProgress } from './EmbeddingProgress';
import { useStyles } from './styles';
import { useAiConsent } from './useAiConsent';

/** Says that AI search is off, missing or incomplete. `message` says what the tab does without it. */
function AiStatusView({ message }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { endpoint, isEnabled } = useAppStores().embeddings;
  const enableAiSearch = useAiConsent();

  if (isEnabled) {
    return <EmbeddingProgress />;
  }
  return (
    <Notice
      icon="creation"
      iconColor="foreground"
      title={endpoint ? t('search:aiOff') : t('search:aiMissing')}
      message={message}
    >
      {endpoint && (
        <Button
          size="small"
          title={t('search:turnOnAi')}
          style={styles.inlineButton}
          onPress={enableAiSearch}
        />
      )}
    </Notice>
  );
}

export const AiStatus = observer(AiStatusView);
