import {
  action,
  autorun,
  computed,
  makeObservable,
  observable,
  observableRef,
  reaction,
} from 'mobx';
import { selectPageWindow } from './pageWindow';
import { VideoPlayback } from './VideoPlayback';

/**
 * The state of one open Viewer. It follows a file, not an index, so the sequence can change under
 * it. `getRowIds` is a MobX-observable getter of that sequence; `revealFile(rowId)` is optional and
 * resolves with the window rectangle of the file's tile, or null. With `showsEachFile`, each file of
 * a pair has its own page.
 */
export class ViewerSession {
  pageRowIds = [];
  droppedRowIds = [];
  /** The other file of the current page's pair while the page shows it, or null. */
  pairedRowId = null;
  playback = new VideoPlayback();
  /** 'stopped', 'playing' or 'paused'. */
  slideshowState = 'stopped';
  areControlsShown = true;
  isInfoOpen = false;
  /** The rating bar is shown, and the zoom holds from page to page. */
  isRating = false;
  isZoomed = false;
  isPaging = false;
  isScrubbing = false;
  isClosing = false;
  /** False while another screen or app covers the Viewer. */
  isInForeground = true;
  /** Whether the current page's video starts by itself once it is mounted. */
  canAutoplay = true;

  constructor({ getRowIds, initialRowId, revealFile, showsEachFile = false }) {
    this.showsEachFile = showsEachFile;
    this.getRowIds = getRowIds;
    this.revealFile = revealFile;
    this.currentRowId = initialRowId;
    this.pageRowIds = selectPageWindow([], this.rowIds, this.index);
    makeObservable(this, {
      currentRowId: observable,
      pageRowIds: observableRef,
      droppedRowIds: observableRef,
      pairedRowId: observable,
      playback: observableRef,
      slideshowState: observable,
      areControlsShown: observable,
      isInfoOpen: observable,
      isRating: observable,
      isZoomed: observable,
      isPaging: observable,
      isScrubbing: observable,
      isClosing: observable,
      canAutoplay: observable,
      rowIds: computed,
      index: computed,
      update: action,
      selectFile: action,
      showPairedFile: action,
      dropFile: action,
      setInfoOpen: action,
      setSlideshowState: action,
      setInForeground: action,
      suspendPlayback: action,
    });
  }

  get rowIds() {
    const { droppedRowIds } = this;
    const rowIds = this.getRowIds();
    return droppedRowIds.length === 0
      ? rowIds
      : rowIds.filter((rowId) => !droppedRowIds.includes(rowId));
  }

  /** The current file's index, or -1 once the sequence is empty. */
  get index() {
    return this.rowIds.indexOf(this.currentRowId);
  }

  /** Follows the sequence until the returned function is called. */
  start() {
    let lastIndex = 0;
    const stopFollowing = autorun(() => {
      if (this.index === -1) {
        this.replaceCurrentFile(lastIndex);
      } else {
        lastIndex = this.index;
      }
    });
    // The pages stay as they are under a finger, since the pager reports positions among them.
    const stopWindowing = reaction(
      () => [this.rowIds, this.index, this.isPaging],
      ([rowIds, index, isPaging]) => {
        if (!isPaging && index !== -1) {
          this.update({ pageRowIds: selectPageWindow(this.pageRowIds, rowIds, index) });
        }
      },
      { fireImmediately: true },
    );
    return () => {
      stopFollowing();
      stopWindowing();
      this.playback.dispose();
    };
  }

  /** Sets plain view state, such as `{ isRating: true }`. */
  update(changes) {
    Object.assign(this, changes);
  }

  selectFile(rowId) {
    if (rowId !== this.currentRowId) {
      this.currentRowId = rowId;
      this.pairedRowId = null;
      this.resetPlayback();
    }
  }

  /** Shows a file of the current page's pair, until the page turns. */
  showPairedFile(rowId) {
    const pairedRowId = rowId === this.currentRowId ? null : rowId;
    if (pairedRowId !== this.pairedRowId) {
      this.pairedRowId = pairedRowId;
      this.resetPlayback();
    }
  }

  /** Shows the file at `index`, or the nearest end of the sequence. */
  selectIndex(index) {
    if (this.rowIds.length > 0) {
      this.selectFile(this.rowIds[Math.max(0, Math.min(this.rowIds.length - 1, index))]);
    }
  }

  /** Returns the row id `step` files from the current one, continuing past either end. */
  getWrappedRowId(step) {
    const { length } = this.rowIds;
    return this.rowIds[(this.index + step + length) % length];
  }

  /** Leaves out a file that the index no longer has, for a sequence that does not follow it. */
  dropFile(rowId) {
    this.droppedRowIds = [...this.droppedRowIds, rowId];
  }

  /** Moves to the next page that still exists, since a deletion can take companions with it. */
  replaceCurrentFile(lastIndex) {
    const position = this.pageRowIds.indexOf(this.currentRowId);
    const nextRowId = this.pageRowIds
      .slice(position + 1)
      .find((rowId) => this.rowIds.includes(rowId));
    if (nextRowId === undefined) {
      this.selectIndex(lastIndex);
    } else {
      this.selectFile(nextRowId);
    }
  }

  setInfoOpen(isInfoOpen) {
    this.isInfoOpen = isInfoOpen;
    if (isInfoOpen) {
      this.suspendPlayback();
    }
  }

  setSlideshowState(slideshowState) {
    this.pairedRowId = null;
    // The slideshow and the pager each mount a player of their own.
    if (slideshowState === 'stopped' || this.slideshowState === 'stopped') {
      this.resetPlayback();
    }
    this.slideshowState = slideshowState;
    this.areControlsShown = slideshowState !== 'playing';
  }

  setInForeground(isInForeground) {
    this.isInForeground = isInForeground;
    if (!isInForeground) {
      this.suspendPlayback();
    }
  }

  /** Pauses the video and the slideshow, for when the user's attention leaves the Viewer. */
  suspendPlayback() {
    this.canAutoplay = false;
    this.playback.pause();
    if (this.slideshowState === 'playing') {
      this.setSlideshowState('paused');
    }
  }

  resetPlayback() {
    this.playback.dispose();
    this.playback = new VideoPlayback();
    this.canAutoplay = this.isInForeground && !this.isInfoOpen;
  }
}
