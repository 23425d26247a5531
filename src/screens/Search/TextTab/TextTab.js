import { observer } from 'mobx-react-lite';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button } from '@/components/atoms';
import { Notice, Section, TextField } from '@/components/molecules';
import { countPromptCharacters, MAX_PROMPT_LENGTH } from '@/core/embeddingProtocol';
import { useAppStores } from '@/store/AppContext';
import { AiStatus } from '../AiStatus';
import { SearchButton } from '../SearchButton';
import { SearchRunNotice } from '../SearchRunNotice';
import { TabBody } from '../TabBody/TabBody';
import { useSearchRun } from '../useSearchRun';
import { HueGrid } from './HueGrid';
import { RecentPrompts } from './RecentPrompts';
import { useStyles } from './styles';

function TextTabView({ scope }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { embeddings, search } = useAppStores();
  const run = useSearchRun(scope);
  const scrollRef = useRef(null);
  const characterCount = countPromptCharacters(search.prompt);
  const isTooLong = characterCount > MAX_PROMPT_LENGTH;
  const isValid = characterCount > 0 && !isTooLong;

  function changePrompt(prompt) {
    search.setPrompt(prompt);
    run.reset();
  }

  function startSearch(payload, fetchVector) {
    // A failure is reported at the top.
    scrollRef.current.scrollTo({ y: 0 });
    run.startSearch({ type: 'text', payload }, fetchVector);
  }

  function searchPrompt() {
    const prompt = search.prompt.trim();
    startSearch({ prompt }, embeddings.isEnabled ? () => embeddings.fetchTextVector(prompt) : null);
  }

  function repeatPrompt(prompt) {
    search.setPrompt(prompt);
    searchPrompt();
  }

  const hueGrid = <HueGrid onSelect={(hueIndex) => startSearch({ hueIndex })} />;
  const wordSearchButton = (
    <Button
      size="small"
      title={t('search:text.searchWords')}
      isDisabled={!isValid}
      onPress={() => startSearch({ prompt: search.prompt.trim() })}
    />
  );
  const footer = (
    <SearchButton
      run={run}
      title={t('search:submit')}
      isDisabled={!isValid}
      onPress={searchPrompt}
    />
  );

  return (
    <TabBody ref={scrollRef} footer={footer}>
      <View style={styles.prompt}>
        <TextField
          icon="magnify"
          label={t('search:text.label')}
          placeholder={
            embeddings.isEnabled ? t('search:text.aiPlaceholder') : t('search:text.wordPlaceholder')
          }
          value={search.prompt}
          errorText={isTooLong ? t('search:text.tooLong', { maxLength: MAX_PROMPT_LENGTH }) : null}
          autoCapitalize="none"
          enterKeyHint="search"
          onChangeText={changePrompt}
          onClear={() => changePrompt('')}
          onSubmitEditing={isValid ? searchPrompt : undefined}
        />
        <AppText variant="caption" color="secondaryText" style={styles.counter}>
          {characterCount} / {MAX_PROMPT_LENGTH}
        </AppText>
      </View>
      <SearchRunNotice run={run} />
      {run.isOffline ? (
        <Notice
          icon="wifi-off"
          title={t('search:offline')}
          message={t('search:text.offlineHint')}
          style={styles.offlineNotice}
        >
          {hueGrid}
          {wordSearchButton}
        </Notice>
      ) : (
        <>
          <AiStatus message={t('search:text.withoutAi')} />
          {embeddings.isEnabled && isValid && wordSearchButton}
          <Section title={t('search:text.colorTitle')} style={styles.section}>
            {hueGrid}
          </Section>
        </>
      )}
      <RecentPrompts onSelect={repeatPrompt} />
    </TabBody>
  );
}

export const TextTab = observer(TextTabView);
