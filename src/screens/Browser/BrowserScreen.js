import { useIsFocused } from '@react-navigation/native';
import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useBackHandler, useHaptics, useToast } from '@/components/hooks';
import { ScreenLayout } from '@/components/templates';
import { ResultsBanner } from '@/screens/Search/ResultsBanner';
import { SourceNotice } from '@/screens/Sources/SourceNotice';
import { useAppServices, useAppStores } from '@/store/AppContext';
import { BrowserStore } from '@/store/BrowserStore';
import { BrowserBody } from './BrowserBody';
import { BrowserHeader } from './BrowserHeader';
import { useFollowDirectory } from './Directories/useFollowDirectory';
import { SelectionBar } from './SelectionBar';
import { SelectionHeader } from './SelectionHeader';

function useBrowserStore({ scope, resultSetId, sort }) {
  const services = useAppServices();
  const { search, sources } = useAppStores();
  const { showError } = useToast();
  const [browser] = useState(
    () =>
      new BrowserStore(services, {
        scope,
        sort,
        resultSet: resultSetId ? search.getResultSet(resultSetId) : undefined,
      }),
  );
  useEffect(() => browser.start(), [browser]);

  useEffect(() => {
    if (browser.location) {
      sources.checkSource(browser.location.sourceId).catch(showError);
    }
  }, [browser, showError, sources]);

  return browser;
}

function useSelectionHaptics(selection) {
  const playHaptic = useHaptics();
  useEffect(
    () =>
      reaction(
        () => selection.count,
        () => selection.isSelecting && playHaptic(),
      ),
    [playHaptic, selection],
  );
}

function BrowserView({ scope, resultSetId, title, sort, revealRowId }) {
  const browser = useBrowserStore({ scope, resultSetId, sort });
  const { selection, location } = browser;
  useSelectionHaptics(selection);
  const isFocused = useIsFocused();
  useBackHandler(() => selection.stopSelecting(), selection.isSelecting && isFocused);

  return (
    <ScreenLayout
      header={
        selection.isSelecting ? (
          <SelectionHeader browser={browser} />
        ) : (
          <BrowserHeader browser={browser} title={title} />
        )
      }
      footer={selection.isSelecting && <SelectionBar browser={browser} />}
    >
      {browser.resultSet && <ResultsBanner resultSetId={resultSetId} />}
      {location && <SourceNotice sourceId={location.sourceId} />}
      <BrowserBody browser={browser} revealRowId={revealRowId} />
    </ScreenLayout>
  );
}

const Browser = observer(BrowserView);

/**
 * The route has `scope` or `resultSetId`, and optionally `title`, the first `sort`, and
 * `revealRowId`, a file to scroll to.
 */
export function BrowserScreen({ route }) {
  const { scope, resultSetId } = route.params;
  useFollowDirectory(scope);
  const key = JSON.stringify([{ ...scope, rowIds: undefined }, resultSetId]);
  return <Browser key={key} {...route.params} />;
}
