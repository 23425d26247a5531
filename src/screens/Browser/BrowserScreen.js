import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useBackHandler, useToast } from '@/components/hooks';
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

function useBrowserStore({ scope, resultSetId }) {
  const services = useAppServices();
  const { search, sources } = useAppStores();
  const { showError } = useToast();
  const [browser] = useState(
    () =>
      new BrowserStore(services, {
        scope,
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

function BrowserView({ scope, resultSetId, revealRowId }) {
  const browser = useBrowserStore({ scope, resultSetId });
  const { selection, location } = browser;
  const isFocused = useIsFocused();
  useBackHandler(() => selection.stopSelecting(), selection.isSelecting && isFocused);

  return (
    <ScreenLayout
      header={
        selection.isSelecting ? (
          <SelectionHeader browser={browser} />
        ) : (
          <BrowserHeader browser={browser} />
        )
      }
      footer={selection.isSelecting && <SelectionBar selection={selection} />}
    >
      {browser.resultSet && <ResultsBanner resultSetId={resultSetId} />}
      {location && <SourceNotice sourceId={location.sourceId} />}
      <BrowserBody browser={browser} revealRowId={revealRowId} />
    </ScreenLayout>
  );
}

const Browser = observer(BrowserView);

/** The route has `scope` or `resultSetId`, and optionally `revealRowId`, a file to scroll to. */
export function BrowserScreen({ route }) {
  const { scope, resultSetId } = route.params;
  useFollowDirectory(scope);
  return <Browser key={JSON.stringify([scope, resultSetId])} {...route.params} />;
}
