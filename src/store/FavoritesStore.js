import { action, makeObservable, observableRef } from 'mobx';
import { EVENTS } from '@/core/events';
import { toFileId } from '@/core/fileIdentity';

export class FavoritesStore {
  constructor({ favorites, events }) {
    this.favorites = favorites.getFavorites();
    makeObservable(this, { favorites: observableRef, setFavorites: action });
    events.on(EVENTS.favoritesChanged, () => this.setFavorites(favorites.getFavorites()));
  }

  setFavorites(favorites) {
    this.favorites = favorites;
  }

  /** Returns the slot that holds the file or directory at `{ sourceId, path }`, or null. */
  findSlot(location) {
    const targetId = toFileId(location);
    return this.favorites.find((favorite) => favorite.targetId === targetId)?.slot ?? null;
  }
}
