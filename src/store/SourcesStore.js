import { action, computed, makeObservable, observableRef } from 'mobx';
import { EVENTS } from '@/core/events';
import { countUnreadableItems } from '@/services/indexing/progress';

export class SourcesStore {
  sources = [];
  unavailableIds = [];
  hasLocationAccess = true;

  constructor(services) {
    this.services = services;
    this.checkSource = services.sources.checkSource;
    this.copyState();
    makeObservable(this, {
      sources: observableRef,
      unavailableIds: observableRef,
      hasLocationAccess: observableRef,
      totalFileCount: computed,
      unreadableCount: computed,
      copyState: action,
    });
    services.events.on(EVENTS.sourcesChanged, () => this.copyState());
  }

  get totalFileCount() {
    return this.sources.reduce((total, source) => total + source.fileCount, 0);
  }

  get unreadableCount() {
    return this.sources.reduce((total, source) => total + countUnreadableItems(source), 0);
  }

  getSource(sourceId) {
    return this.sources.find((source) => source.id === sourceId);
  }

  /** Observes only availability, so that progress does not render every thumbnail again. */
  isAvailable(sourceId) {
    return !this.unavailableIds.includes(sourceId);
  }

  /** Starts a scan if the source is reachable and has none running. Resolves with the source. */
  async rescan(sourceId) {
    const source = await this.checkSource(sourceId);
    if (source?.accessErrorCode === null && source.status !== 'indexing') {
      this.services.indexing.scanSource(sourceId);
    }
    return source;
  }

  rescanAll() {
    return Promise.all(this.sources.map((source) => this.rescan(source.id)));
  }

  copyState() {
    this.sources = this.services.sources.getSources();
    this.hasLocationAccess = this.services.sources.hasLocationAccess();
    const unavailableIds = this.sources
      .filter((source) => source.status === 'unavailable' || source.accessErrorCode !== null)
      .map((source) => source.id);
    if (unavailableIds.join() !== this.unavailableIds.join()) {
      this.unavailableIds = unavailableIds;
    }
  }
}
