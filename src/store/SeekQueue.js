/** Neither phone reports every seek (react-native-video 6.19), so waiting for one is limited. */
export const SEEK_TIMEOUT_MS = 250;

/** The limit once the player shows that it is still working; a new seek would discard that work. */
export const SLOW_SEEK_TIMEOUT_MS = 1500;

/** Players round the time that they report to milliseconds or to a 32-bit float. */
const MATCH_TOLERANCE_SEC = 0.005;

/** Keeps one seek in flight through `seekPlayer(positionSec)`, and after it only the latest. */
export class SeekQueue {
  activeTargetSec = null;
  nextTargetSec = null;
  timer = null;

  constructor(seekPlayer) {
    this.seekPlayer = seekPlayer;
  }

  get isSeeking() {
    return this.activeTargetSec !== null;
  }

  requestSeek(targetSec) {
    this.nextTargetSec = targetSec;
    if (!this.isSeeking) {
      this.startNextSeek();
    }
  }

  /** iOS also reports a seek that a later one cancelled, which shows that seeks are slow. */
  handleSeekEnd(seekTimeSec) {
    if (this.isSeeking && Math.abs(seekTimeSec - this.activeTargetSec) <= MATCH_TOLERANCE_SEC) {
      this.startNextSeek();
    } else {
      this.extendTimeout();
    }
  }

  extendTimeout() {
    if (this.isSeeking) {
      this.startTimer(SLOW_SEEK_TIMEOUT_MS);
    }
  }

  cancelSeeks() {
    clearTimeout(this.timer);
    this.activeTargetSec = null;
    this.nextTargetSec = null;
  }

  startNextSeek() {
    const targetSec = this.nextTargetSec;
    this.cancelSeeks();
    if (targetSec !== null) {
      this.activeTargetSec = targetSec;
      this.startTimer(SEEK_TIMEOUT_MS);
      this.seekPlayer(targetSec);
    }
  }

  startTimer(timeoutMs) {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.startNextSeek(), timeoutMs);
  }
}
