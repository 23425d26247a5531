import { observer } from 'mobx-react-lite';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { ButtonRow, Notice } from '@/components/molecules';
import { useAppServices, useAppStores } from '@/store/AppContext';
import { useLatestTask } from '@/store/queries/useLatestTask';
import { useFormatters } from '@/translations/useFormatters';
import { AiStatus } from '../AiStatus';
import { SearchButton } from '../SearchButton';
import { SearchRunNotice } from '../SearchRunNotice';
import { TabBody } from '../TabBody/TabBody';
import { useSearchRun } from '../useSearchRun';
import { DropArea } from './DropArea';

function ImageTabView({ scope }) {
  const { t } = useTranslation();
  const services = useAppServices();
  const { embeddings, search } = useAppStores();
  const { formatError } = useFormatters();
  const run = useSearchRun(scope);
  const scrollRef = useRef(null);
  const loading = useLatestTask();
  const { reference } = search;

  function loadReference(load) {
    run.reset();
    scrollRef.current.scrollTo({ y: 0 });
    loading.startTask(load, (loaded) => loaded && search.setReference(loaded));
  }

  function removeReference() {
    run.reset();
    search.setReference(null);
  }

  function startSearch(queryFields, fetchVector) {
    loading.reset();
    // A failure is reported at the top.
    scrollRef.current.scrollTo({ y: 0 });
    const query = { type: 'image', payload: { name: reference.name }, ...queryFields };
    run.startSearch(query, fetchVector);
  }

  const searchColors = () => startSearch({ features: reference.features });
  const searchContent = () =>
    startSearch({}, () => embeddings.fetchImageVector(reference.thumbnailUri));

  const colorSearchButton = (
    <Button size="small" title={t('search:image.searchColors')} onPress={searchColors} />
  );
  const footer = reference !== null && (
    <SearchButton
      run={run}
      title={embeddings.isEnabled ? t('search:submit') : t('search:image.searchColors')}
      isDisabled={loading.isPending}
      onPress={embeddings.isEnabled ? searchContent : searchColors}
    />
  );

  return (
    <TabBody ref={scrollRef} footer={footer}>
      {loading.error && (
        <Notice title={t('search:image.loadFailed')} message={formatError(loading.error)} />
      )}
      <SearchRunNotice run={run} />
      {run.isOffline && (
        <Notice icon="wifi-off" title={t('search:offline')} message={t('search:image.offlineHint')}>
          {colorSearchButton}
        </Notice>
      )}
      <DropArea
        reference={reference}
        isLoading={loading.isPending}
        onDrop={(assets) => loadReference(() => services.search.importDroppedReference(assets))}
        onCancel={loading.reset}
        onRemove={removeReference}
      />
      <ButtonRow>
        <Button
          size="small"
          variant={reference ? 'secondary' : 'primary'}
          icon="folder-open-outline"
          title={t('search:image.pick')}
          isDisabled={loading.isPending}
          onPress={() => loadReference(services.search.pickReference)}
        />
        <Button
          size="small"
          icon="content-paste"
          title={t('search:image.paste')}
          isDisabled={loading.isPending}
          onPress={() => loadReference(services.search.pasteReference)}
        />
      </ButtonRow>
      {embeddings.isEnabled && reference && !run.isOffline && colorSearchButton}
      <AiStatus message={t('search:image.withoutAi')} />
    </TabBody>
  );
}

export const ImageTab = observer(ImageTabView);
