import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native-gesture-handler';
import { Chip } from '@/components/atoms';
import { toFileId } from '@/core/fileIdentity';
import { useAppStores } from '@/store/AppContext';
import { DRAG_DELAY_MS } from '../ThumbnailGrid/useDragSelection';
import { styles } from './styles';
import { useDirectoryActions } from './useDirectoryActions';

const MAX_CHIP_COUNT = 12;
// The grid's drag cancels every press inside it. Its timer is native and a chip's runs in JavaScript.
const LONG_PRESS_DELAY_MS = DRAG_DELAY_MS - 150;

/**
 * Returns `{ name, sourceId, path }` of each directory that the scope leads to, or null when the
 * scope has no row of chips. Call it from an observer.
 */
export function useDirectoryChips({ scope, routeScope, location, directory }) {
  const { sources } = useAppStores();
  if (routeScope?.rating) {
    return null;
  }
  if (scope.type === 'all' && sources.sources.length > 1) {
    return sources.sources.map(({ id, name }) => ({ name, sourceId: id, path: '' }));
  }
  if (!directory || (scope.type === 'source' && directory.subdirectories.length === 0)) {
    return null;
  }
  return directory.subdirectories
    .slice(0, MAX_CHIP_COUNT)
    .map((subdirectory) => ({ ...subdirectory, sourceId: location.sourceId }));
}

function DirectoryChipsView({ browser, directories }) {
  const { t } = useTranslation();
  const actions = useDirectoryActions(browser);
  const { location, scope } = browser;
  const isRecursive = scope.isRecursive !== false;
  const isDisabled = browser.selection.isSelecting;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.chipRow}
      contentContainerStyle={styles.chips}
    >
      {location && (
        <Chip
          variant="inverted"
          icon="file-tree"
          title={t('browser:directories.title')}
          isDisabled={isDisabled}
          onPress={actions.showDirectoryList}
        />
      )}
      {!isRecursive && (
        <Chip
          variant="hatched"
          trailingIcon="close"
          title={t('browser:directories.onlyThis')}
          label={t('browser:directories.includeSubdirectories')}
          isDisabled={isDisabled}
          onPress={() => actions.setRecursive(true)}
        />
      )}
      {directories.map(({ name, ...chipLocation }) => (
        <Chip
          key={toFileId(chipLocation)}
          icon="folder-outline"
          title={name}
          isDisabled={isDisabled}
          onPress={() => actions.openDirectory(chipLocation)}
          delayLongPress={LONG_PRESS_DELAY_MS}
          onLongPress={() => actions.showDirectoryMenu(chipLocation)}
          style={styles.chip}
        />
      ))}
      {browser.directory?.subdirectories.length > directories.length && (
        <Chip
          title={t('browser:directories.showAll', {
            total: browser.directory.subdirectories.length,
          })}
          trailingIcon="chevron-right"
          isDisabled={isDisabled}
          onPress={actions.showDirectoryList}
        />
      )}
    </ScrollView>
  );
}

export const DirectoryChips = observer(DirectoryChipsView);
