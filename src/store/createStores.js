import { QueryCache, QueryClient } from '@tanstack/react-query';
import { DuplicatesStore } from './DuplicatesStore';
import { EmbeddingsStore } from './EmbeddingsStore';
import { FavoritesStore } from './FavoritesStore';
import { FileCache } from './FileCache';
import { FileOperationsStore } from './FileOperationsStore';
import { SearchStore } from './SearchStore';
import { SettingsStore } from './SettingsStore';
import { SourcesStore } from './SourcesStore';
import { ViewerStore } from './ViewerStore';

/** Builds the stores of started services. Each takes the services and the stores above it. */
export function createStores(services) {
  const stores = {};
  stores.queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error) => services.errorLog.recordError('query', error),
    }),
    defaultOptions: {
      queries: {
        retry: false,
        networkMode: 'always',
        gcTime: 0,
        refetchOnWindowFocus: false,
        structuralSharing: false,
      },
      mutations: { retry: false, networkMode: 'always', gcTime: 0 },
    },
  });
  stores.settings = new SettingsStore(services);
  stores.fileCache = new FileCache(services);
  stores.favorites = new FavoritesStore(services);
  stores.sources = new SourcesStore(services, stores);
  stores.embeddings = new EmbeddingsStore(services, stores);
  stores.fileOperations = new FileOperationsStore(services, stores);
  stores.duplicates = new DuplicatesStore(services, stores);
  stores.search = new SearchStore(services, stores);
  stores.viewer = new ViewerStore(services, stores);
  return stores;
}
