import { action, computed, makeObservable, observable, observableRef } from 'mobx';
import uuid from 'react-native-uuid';
import { throwIfCancelled } from '@/core/errors';
import { EVENTS } from '@/core/events';
import { addFilter, createFilterRow, parseRow, toFilterGroups } from '@/services/search/filterRows';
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
      clearFilter: action,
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

  /** Empties the rows of `filter`, one of `filterGroups`. They stay, so that an OR keeps its place. */
  clearFilter(filter) {
    const isRowOfFilter = (row) => JSON.stringify(parseRow(row).filter) === JSON.stringify(filter);
    this.filterRows = this.filterRows.map((row) =>
      isRowOfFilter(row) ? createFilterRow(row.field, row.operator) : row,
    );
  }

  getResultSet(resultSetId) {
    return this.resultSets.get(resultSetId);
  }

  /**
   * Records `query`, runs it within the active filters and its own optional `filter`, and resolves
   * with `{ query, result }`. `fetchVector` is given for an AI search.
   */
  async runQuery({ filter, ...query }, fetchVector) {
    // A prompt whose search fails is the one that the user is most likely to repeat.
    await this.services.search.saveQuery(query);
    const filterGroups = filter ? addFilter(this.filterGroups, filter) : this.filterGroups;
    const fullQuery = { ...query, filterGroups, vector: await fetchVector?.() };
    return { query: fullQuery, result: await this.services.search.runQuery(fullQuery) };
  }

  /** Returns the id of a new ResultSet, and forgets the earlier ones that are not in `openIds`. */
  addResultSet(options, openIds) {
    const resultSetId = uuid.v4();
    this.resultSets = new Map([...this.resultSets].filter(([id]) => openIds.includes(id)));
    this.resultSets.set(resultSetId, new ResultSet(options));
    return resultSetId;
  }

  /** Shows the results of `query` in place of those of a result set. */
  async changeResultQuery(resultSetId, query, signal) {
    const result = await this.services.search.runQuery(query);
    throwIfCancelled(signal);
    this.getResultSet(resultSetId).replaceResult(query, result);
  }

  /** Runs the query of a result set again, if tags, names or metadata decide what it finds. */
  async refreshResultSet(resultSetId) {
    const resultSet = this.getResultSet(resultSetId);
    if (!resultSet?.dependsOnMetadata) {
      return;
    }
    const { query } = resultSet;
    try {
      const result = await this.services.search.runQuery(query);
      if (resultSet.query === query) {
        resultSet.replaceResult(query, result);
      }
    } catch (error) {
      // The results of Find similar stay when its reference has been deleted.
      if (error.code !== 'NOT_ANALYZED') {
        this.services.events.emit(EVENTS.backgroundError, error);
      }
    }
  }

  /** `changedRowIds` is null when any file may have been removed. */
  async dropRemovedFiles(changedRowIds) {
    for (const resultSet of this.resultSets.values()) {
      const rowIds = changedRowIds ?? resultSet.rowIds;
      resultSet.removeRowIds(await this.services.search.findRemovedRowIds(Array.from(rowIds)));
    }
  }
}
