import browser from './browser.json';
import common from './common.json';
import duplicates from './duplicates.json';
import favorites from './favorites.json';
import indexing from './indexing.json';
import location from './location.json';
import map from './map.json';
import operations from './operations.json';
import search from './search.json';
import settings from './settings.json';
import sources from './sources.json';
import tags from './tags.json';
import trash from './trash.json';
import viewer from './viewer.json';

export const ru = {
  browser,
  common,
  duplicates,
  favorites,
  indexing,
  location,
  map,
  operations,
  search,
  settings,
  sources,
  tags,
  trash,
  viewer,
};
