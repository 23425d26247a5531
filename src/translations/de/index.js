import backup from './backup.json';
import browser from './browser.json';
import common from './common.json';
import dates from './dates.json';
import duplicates from './duplicates.json';
import favorites from './favorites.json';
import indexing from './indexing.json';
import location from './location.json';
import map from './map.json';
import operations from './operations.json';
import ratings from './ratings.json';
import search from './search.json';
import settings from './settings.json';
import sharing from './sharing.json';
import sidecars from './sidecars.json';
import sources from './sources.json';
import storage from './storage.json';
import tags from './tags.json';
import trash from './trash.json';
import viewer from './viewer.json';

export const de = {
  backup,
  browser,
  common,
  dates,
  duplicates,
  favorites,
  indexing,
  location,
  map,
  operations,
  ratings,
  search,
  settings,
  sharing,
  sidecars,
  sources,
  storage,
  tags,
  trash,
  viewer,
};
