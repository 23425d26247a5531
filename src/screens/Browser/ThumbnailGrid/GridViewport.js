import { action, computed, computedStruct, makeObservable, observable, observableRef } from 'mobx';
import { clampNumber, MAX_MOUNTED_TILE_COUNT } from './gridGeometry';

const ANCHOR_SAMPLE_COUNT = 5;
const OFFSET_TOLERANCE = 1;
const MIN_REVEALED_FRACTION = 0.75;

/** A scroll view rounds an offset to its pixels. */
export function isSameOffset(first, second) {
  return Math.abs(first - second) < OFFSET_TOLERANCE;
}

/** A file seldom moves far, so the search of a long list starts shortly before its old index. */
function findIndexNear(rowIds, rowId, oldIndex) {
  const index = rowIds.indexOf(rowId, Math.max(0, oldIndex - MAX_MOUNTED_TILE_COUNT));
  return index === -1 ? rowIds.indexOf(rowId) : index;
}

/** The part of a grid that is on screen. Points are relative to the viewport's top left corner. */
export class GridViewport {
  offset = 0;
  /** A new object for each offset that the scroll view has to take. */
  scrollRequest = null;
  /** The requested offsets whose scroll events have not arrived yet, oldest first. */
  pendingOffsets = [];
  /** The height that is mounted above and below the screen. `extendOverscan` raises it. */
  overscan = 0;
  /** While the fast scroller skips whole screens, the overscan stays 0. */
  isJumping = false;
  pinnedPoint = null;

  constructor(geometry, height) {
    this.geometry = geometry;
    this.height = height;
    makeObservable(this, {
      geometry: observableRef,
      height: observable,
      offset: observable,
      scrollRequest: observableRef,
      overscan: observable,
      isJumping: observable,
      canExtendOverscan: computed,
      visibleRange: computedStruct,
      mountedRange: computedStruct,
      extendOverscan: action,
      setOffset: action,
      scrollTo: action,
      jumpTo: action,
      finishJump: action,
      setGeometry: action,
    });
  }

  get maxOffset() {
    return Math.max(0, this.geometry.contentHeight - this.height);
  }

  get visibleRange() {
    return this.geometry.getIndexRange(this.offset, this.offset + this.height);
  }

  /** One screen, or what MAX_MOUNTED_TILE_COUNT leaves. */
  get maxOverscan() {
    const { columnCount, stride } = this.geometry;
    const maxRowCount = Math.floor(MAX_MOUNTED_TILE_COUNT / columnCount);
    const spareHeight = (maxRowCount - 2) * stride - this.height;
    return clampNumber(spareHeight / 2, 0, this.height);
  }

  get canExtendOverscan() {
    return !this.isJumping && this.overscan < this.maxOverscan;
  }

  get mountedRange() {
    const margin = Math.min(this.overscan, this.maxOverscan);
    return this.geometry.getIndexRange(this.offset - margin, this.offset + this.height + margin);
  }

  /** Mounts one more row on each side. */
  extendOverscan() {
    this.overscan += this.geometry.stride;
  }

  toContentPoint({ x, y }) {
    return { x, y: y + this.offset };
  }

  /**
   * Takes the offset of a scroll event. A native scroll view answers a request a frame or more
   * later, so the event of a request that a newer one has replaced is ignored.
   */
  setOffset(offset) {
    const index = this.pendingOffsets.findLastIndex((pending) => isSameOffset(pending, offset));
    this.pendingOffsets = index === -1 ? [] : this.pendingOffsets.slice(index + 1);
    if (this.pendingOffsets.length === 0) {
      this.offset = offset;
    }
  }

  scrollTo(offset) {
    this.offset = clampNumber(offset, 0, this.maxOffset);
    this.scrollRequest = { offset: this.offset };
    this.pendingOffsets.push(this.offset);
  }

  jumpTo(offset) {
    if (Math.abs(offset - this.offset) > this.height) {
      this.isJumping = true;
      this.overscan = 0;
    }
    this.scrollTo(offset);
  }

  finishJump() {
    this.isJumping = false;
  }

  /** Makes the next change of geometry keep the tile at `point` under that point. */
  pinPoint(point) {
    this.pinnedPoint = point;
  }

  /** Takes a new list or size and scrolls so that what was on screen stays there. */
  setGeometry(geometry, height) {
    // A new tile size renders every mounted tile again.
    if (geometry.stride !== this.geometry.stride) {
      this.overscan = 0;
    }
    if (geometry !== this.geometry) {
      const shift = this.pinnedPoint ? this.getPinnedShift(geometry) : this.getShift(geometry);
      Object.assign(this, { geometry, height, pinnedPoint: null });
      if (shift !== 0 || this.offset > this.maxOffset) {
        this.scrollTo(this.offset + shift);
      }
    }
    this.height = height;
  }

  /** Returns how far the tile at `index` moves down in `geometry`, or null when it is gone. */
  getTileShift(index, geometry) {
    const newIndex = findIndexNear(geometry.rowIds, this.geometry.rowIds[index], index);
    if (newIndex === -1) {
      return null;
    }
    return geometry.getTilePosition(newIndex).y - this.geometry.getTilePosition(index).y;
  }

  getPinnedShift(geometry) {
    const point = this.toContentPoint(this.pinnedPoint);
    const index = this.geometry.findNearestIndex(point);
    const fraction = (point.y - this.geometry.getTilePosition(index).y) / this.geometry.stride;
    const growth = clampNumber(fraction, 0, 1) * (geometry.stride - this.geometry.stride);
    return (this.getTileShift(index, geometry) ?? 0) + growth;
  }

  /** The median of several tiles, because indexing can give any one of them another date. */
  getShift(geometry) {
    if (this.offset <= 0) {
      return 0;
    }
    const { start, end } = this.visibleRange;
    const shifts = Array.from({ length: ANCHOR_SAMPLE_COUNT }, (_, sampleIndex) =>
      this.getTileShift(
        start + Math.floor(((end - start) * sampleIndex) / ANCHOR_SAMPLE_COUNT),
        geometry,
      ),
    )
      .filter((shift) => shift !== null)
      .sort((first, second) => first - second);
    return shifts[Math.floor(shifts.length / 2)] ?? 0;
  }

  /**
   * Centers a tile that is off screen, and brings in one that an edge or the floating buttons
   * mostly hide. Returns its rectangle, or null without one.
   */
  revealFile(rowId) {
    const { rowIds, tileSize, stride, bottomInset, getTilePosition } = this.geometry;
    const index = rowIds.indexOf(rowId);
    if (index === -1) {
      return null;
    }
    const { x, y } = getTilePosition(index);
    const clearHeight = this.height - bottomInset;
    const shownHeight =
      Math.min(y + tileSize, this.offset + clearHeight) - Math.max(y, this.offset);
    if (y + tileSize <= this.offset || y >= this.offset + this.height) {
      this.scrollTo(y - (this.height - tileSize) / 2);
    } else if (shownHeight < MIN_REVEALED_FRACTION * tileSize) {
      this.scrollTo(y < this.offset ? y : Math.min(y, y + stride - clearHeight));
    }
    return { x, y: y - this.offset, width: tileSize, height: tileSize };
  }
}
