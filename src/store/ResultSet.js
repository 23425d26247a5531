import { action, computed, makeObservable, observableRef } from 'mobx';

/** The files that one search found, as the Browser shows them. */
export class ResultSet {
  /** `formatScore(score)` returns the text of a badge. Without it, tiles have none. */
  constructor({ query, result, formatScore }) {
    this.query = query;
    this.result = result;
    this.removedRowIds = new Set();
    this.formatScore = formatScore;
    makeObservable(this, {
      query: observableRef,
      result: observableRef,
      removedRowIds: observableRef,
      rowIds: computed({ keepAlive: true }),
      sections: computed({ keepAlive: true }),
      scoresByRowId: computed({ keepAlive: true }),
      replaceResult: action,
      removeRowIds: action,
    });
  }

  get rowIds() {
    const { result, removedRowIds } = this;
    return removedRowIds.size === 0
      ? result.rowIds
      : result.rowIds.filter((rowId) => !removedRowIds.has(rowId));
  }

  /** The consecutive parts of `rowIds`, each with a `key` and a `count`. It is empty for one list. */
  get sections() {
    const { result, removedRowIds } = this;
    let end = 0;
    const sections = result.sections.map((section) => {
      const start = end;
      end += section.count;
      const rowIds = result.rowIds.slice(start, end);
      return { ...section, count: rowIds.filter((rowId) => !removedRowIds.has(rowId)).length };
    });
    return sections.filter((section) => section.count > 0);
  }

  get scoresByRowId() {
    const { rowIds, scores = [] } = this.result;
    const scoresByRowId = new Map();
    scores.forEach((score, index) => scoresByRowId.set(rowIds[index], score));
    return scoresByRowId;
  }

  /** False when the files only pass filters, so that none is a better match than another. */
  get isRanked() {
    return this.result.method !== 'filters';
  }

  get dependsOnMetadata() {
    const { query, result } = this;
    return result.method === 'words' || query.filterGroups.length > 0 || query.scope.type === 'tag';
  }

  getBadgeText(rowId) {
    const score = this.scoresByRowId.get(rowId);
    return score === undefined || !this.formatScore ? null : this.formatScore(score);
  }

  replaceResult(query, result) {
    this.query = query;
    this.result = result;
  }

  removeRowIds(rowIds) {
    if (rowIds.length > 0) {
      this.removedRowIds = new Set([...this.removedRowIds, ...rowIds]);
    }
  }
}
