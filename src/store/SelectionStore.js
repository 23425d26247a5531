import { action, computed, makeObservable, observable, observableRef } from 'mobx';
import { filterRowIds, findMaxRowId } from '@/services/browsing/rowIdLists';

/** The selected files of one list. Indexes refer to `rowIds`, the list in its shown order. */
export class SelectionStore {
  isSelecting = false;
  count = 0;
  /** Rises with every change, so that it can key a query. */
  revision = 0;
  rowIds = new Int32Array(0);
  /** 1 at each selected row id. It is replaced, never changed. */
  flags = new Uint8Array(0);
  drag = null;

  constructor() {
    makeObservable(this, {
      isSelecting: observable,
      count: observable,
      revision: observable,
      flags: observableRef,
      isEmpty: computed,
      setRowIds: action,
      startSelecting: action,
      stopSelecting: action,
      setRange: action,
      extendDrag: action,
    });
  }

  get isEmpty() {
    return this.count === 0;
  }

  isSelected(rowId) {
    return this.flags[rowId] === 1;
  }

  isRangeSelected(start, end) {
    const { flags, rowIds } = this;
    let index = start;
    while (index < end && flags[rowIds[index]] === 1) {
      index += 1;
    }
    return index === end;
  }

  getSelectedRowIds() {
    return filterRowIds(this.rowIds, this.flags);
  }

  /** Follows the list: a file that has left it is no longer selected, and a new one is not yet. */
  setRowIds(rowIds) {
    const oldFlags = this.flags;
    const flags = new Uint8Array(findMaxRowId(rowIds) + 1);
    const checkedCount = this.count > 0 ? rowIds.length : 0;
    let count = 0;
    for (let index = 0; index < checkedCount; index += 1) {
      const rowId = rowIds[index];
      if (oldFlags[rowId] === 1) {
        flags[rowId] = 1;
        count += 1;
      }
    }
    Object.assign(this, { rowIds, flags, count, drag: null, revision: this.revision + 1 });
    this.isSelecting &&= rowIds.length > 0;
  }

  startSelecting() {
    this.isSelecting = true;
  }

  stopSelecting() {
    this.isSelecting = false;
    this.flags = new Uint8Array(this.flags.length);
    this.count = 0;
    this.drag = null;
  }

  /** Selects or deselects the files from index `start` up to, but without, `end`. */
  setRange(start, end, isSelected) {
    const { rowIds } = this;
    const flags = this.flags.slice();
    const flag = Number(isSelected);
    let { count } = this;
    for (let index = start; index < end; index += 1) {
      const rowId = rowIds[index];
      count += flag - flags[rowId];
      flags[rowId] = flag;
    }
    Object.assign(this, { flags, count, isSelecting: true, revision: this.revision + 1 });
  }

  setFile(rowId, isSelected) {
    const index = this.rowIds.indexOf(rowId);
    if (index !== -1) {
      this.setRange(index, index + 1, isSelected);
    }
  }

  startDrag(index) {
    this.drag = { startIndex: index, flags: this.flags, count: this.count };
    this.extendDrag(index);
  }

  /** Adds the files between the drag's start and `index` to what was selected before the drag. */
  extendDrag(index) {
    if (this.drag && this.drag.endIndex !== index) {
      const { startIndex, flags, count } = this.drag;
      this.drag.endIndex = index;
      this.flags = flags;
      this.count = count;
      this.setRange(Math.min(startIndex, index), Math.max(startIndex, index) + 1, true);
    }
  }
}
