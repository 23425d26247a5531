import { action, computed, makeObservable, observable, observableRef } from 'mobx';
import uuid from 'react-native-uuid';
import { throwIfCancelled } from '@/core/errors';
import { EVENTS } from '@/core/events';
import { createFilterRow, removeFilter, toFilterGroups } from '@/services/search/filterRows';
import { ResultSet } from './ResultSet';

/** What the user has entered in the Search screen, and the result sets that are open. */
export class SearchStore {
  constructor(services) {
    this.services = services;
    this.resultSets = new Map();
    this.lastTab = 'text';
    this.prompt = '';
    this.reference = null;
    this.filterRows = [createFilterRow('camera')];
    makeObservable(this, {
      prompt: observable,
      reference: observableRef,
      filterRows: observableRef,
      filterGroups: computed,
      setPrompt: action,
      setReference: action,
      setFilterRows: action,
    });
    services.events.on(EVENTS.filesChanged, ({ rowIds, isStructural }) => {
      if (isStructural) {
        this.dropRemovedFiles(rowIds).catch((error) =>
          services.events.emit(EVENTS.backgroundError, error),
        );
      }
    });
  }

  get filterGroups() {
    return toFilterGroups(this.filterRows);
  }

  setLastTab(tab) {
    this.lastTab = tab;
  }

  setPrompt(prompt) {
    this.prompt = prompt;
  }

  /** Also deletes the thumbnail of the reference that it replaces. It never rejects. */
  async setReference(reference) {
    const { events, search } = this.services;
    const previousReference = this.reference;
    this.reference = reference;
    if (previousReference) {
      await search
        .deleteReference(previousReference)
        .catch((error) => events.emit(EVENTS.backgroundError, error));
    }
  }

  setFilterRows(filterRows) {
    this.filterRows = filterRows;
  }

  getResultSet(resultSetId) {
    return this.resultSets.get(resultSetId);
  }

  /** Runs `query` within the active filters, records it, and resolves with `{ query, result }`. */
  async runQuery(query) {
    const filteredQuery = { ...query, filterGroups: this.filterGroups };
    const result = await this.services.search.runQuery(filteredQuery);
    await this.services.search.saveQuery(filteredQuery);
    return { query: filteredQuery, result };
  }

  /** Returns the id of a new ResultSet, and forgets the earlier ones that are not in `openIds`. */
  addResultSet(options, openIds) {
    const resultSetId = uuid.v4();
    this.resultSets = new Map([...this.resultSets].filter(([id]) => openIds.includes(id)));
    this.resultSets.set(resultSetId, new ResultSet(options));
    return resultSetId;
  }

  /** Runs the query of a result set again without `filter`. */
  async removeResultFilter(resultSetId, filter, signal) {
    const resultSet = this.getResultSet(resultSetId);
    const filterGroups = removeFilter(resultSet.query.filterGroups, filter);
    const query = { ...resultSet.query, filterGroups };
    const result = await this.services.search.runQuery(query);
    throwIfCancelled(signal);
    resultSet.replaceResult(query, result);
  }

  /** `changedRowIds` is null when any file may have been removed. */
  async dropRemovedFiles(changedRowIds) {
    for (const resultSet of this.resultSets.values()) {
      const rowIds = changedRowIds ?? resultSet.rowIds;
      resultSet.removeRowIds(await this.services.search.findRemovedRowIds(Array.from(rowIds)));
    }
  }
}
