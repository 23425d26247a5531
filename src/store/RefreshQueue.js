/** A refresh is followed by a pause of this many times its duration. */
const PAUSE_FACTOR = 3;

/** Runs `refresh`, which never rejects, once for any number of requests and never twice at once. */
export class RefreshQueue {
  isRequested = false;
  isRunning = false;
  earliestStartTime = 0;
  timer = null;

  constructor({ refresh, getMinPauseMs }) {
    this.refresh = refresh;
    this.getMinPauseMs = getMinPauseMs;
  }

  request() {
    this.isRequested = true;
    if (!this.isRunning) {
      clearTimeout(this.timer);
      this.timer = setTimeout(() => this.run(), Math.max(0, this.earliestStartTime - Date.now()));
    }
  }

  cancel() {
    this.isRequested = false;
    clearTimeout(this.timer);
  }

  async run() {
    const startTime = Date.now();
    this.isRequested = false;
    this.isRunning = true;
    await this.refresh();
    this.isRunning = false;
    const pauseMs = Math.max(this.getMinPauseMs(), PAUSE_FACTOR * (Date.now() - startTime));
    this.earliestStartTime = Date.now() + pauseMs;
    if (this.isRequested) {
      this.request();
    }
  }
}
