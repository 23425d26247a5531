import { useIsFocused, useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button } from '@/components/atoms';
import { Notice, Section, TextField } from '@/components/molecules';
import { countPromptCharacters, MAX_PROMPT_LENGTH } from '@/core/embeddingProtocol';
import { toEntryFilter } from '@/services/search/filterRows';
import { useAppStores } from '@/store/AppContext';
import { AiStatus } from '../AiStatus';
import { SearchButton } from '../SearchButton';
import { SearchRunNotice } from '../SearchRunNotice';
import { TabBody } from '../TabBody/TabBody';
import { useSearchRun } from '../useSearchRun';
import { HueGrid } from './HueGrid';
import { Overview } from './Overview';
import { PromptSuggestions } from './PromptSuggestions';
import { RecentPrompts } from './RecentPrompts';
import { useStyles } from './styles';

const MIN_COUNTED_LENGTH = 0.75 * MAX_PROMPT_LENGTH;

function TextTabView({ scope }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { embeddings, search } = useAppStores();
  const run = useSearchRun(scope);
  const canCount = useIsFocused() && !run.isPending;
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

  /** An entry alone finds exactly the files that it counts. After other words it is one more term. */
  function selectEntry({ leadingText = '', ...entry }) {
    const { type, text, sourceId, path } = entry;
    if (leadingText !== '' || type === 'place') {
      const isPhrase = type !== 'year' && type !== 'kind';
      const prompt = `${leadingText} ${isPhrase ? `"${text}"` : text}`.trim();
      search.setPrompt(prompt);
      startSearch({ prompt });
    } else if (type === 'directory') {
      navigation.push('Browser', { scope: { type, sourceId, path, isRecursive: true } });
    } else {
      scrollRef.current.scrollTo({ y: 0 });
      run.startSearch({ type: 'metadata', filter: toEntryFilter(entry), payload: {} });
    }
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
  const footer = (characterCount > 0 || run.isPending) && (
    <SearchButton
      run={run}
      title={t('search:submit')}
      isDisabled={!isValid}
      onPress={searchPrompt}
    />
  );

  return (
    <TabBody ref={scrollRef} footer={footer} contentContainerStyle={styles.content}>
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
        {characterCount >= MIN_COUNTED_LENGTH && (
          <AppText variant="caption" color="secondaryText" style={styles.counter}>
            {characterCount} / {MAX_PROMPT_LENGTH}
          </AppText>
        )}
      </View>
      <SearchRunNotice run={run} style={styles.spaced} />
      {run.isOffline ? (
        <Notice
          icon="wifi-off"
          title={t('search:offline')}
          message={t('search:text.offlineHint')}
          style={[styles.spaced, styles.offlineNotice]}
        >
          {hueGrid}
          {wordSearchButton}
        </Notice>
      ) : (
        <>
          <PromptSuggestions
            scope={scope}
            prompt={isValid ? search.prompt : ''}
            canCount={canCount}
            onSelect={selectEntry}
          />
          <AiStatus />
          {embeddings.isEnabled && isValid && <View style={styles.spaced}>{wordSearchButton}</View>}
          <Overview scope={scope} canCount={canCount} onSelect={selectEntry} />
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
