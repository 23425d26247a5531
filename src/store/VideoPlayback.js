import { makeAutoObservable } from 'mobx';
import { SeekQueue } from './SeekQueue';

export const PLAYBACK_SPEEDS = [0.25, 0.5, 1, 1.5, 2, 3, 4];

const REVERSE_STEP_MS = 40;
/** iOS plays faster than this only when the clip reports `canPlayFastForward`. */
const BASIC_MAX_SPEED = 2;
/** Play starts over when less than this remains in the playing direction. */
const END_TOLERANCE_SEC = 0.05;

/**
 * The playback of one video. Forward, the player runs and reports its position. In reverse the
 * player is paused and follows, by seeks, a position that the clock drives; slow seeks therefore
 * drop frames and keep the speed.
 */
export class VideoPlayback {
  isPlaying = false;
  isReversed = false;
  isLooping = false;
  isScrubbing = false;
  hasEnded = false;
  speed = 1;
  maxSpeed = PLAYBACK_SPEEDS.at(-1);
  /** The player's `rate`. iOS plays for a moment when it changes, so it waits for forward play. */
  playerRate = 1;
  positionSec = 0;
  durationSec = 0;

  seekPlayer = null;
  reverseTimer = null;
  lastStepTime = 0;
  seekQueue = new SeekQueue((positionSec) => this.seekPlayer(positionSec));

  constructor() {
    makeAutoObservable(
      this,
      { seekPlayer: false, reverseTimer: false, lastStepTime: false, seekQueue: false },
      { autoBind: true },
    );
  }

  get isLoaded() {
    return this.durationSec > 0;
  }

  /** Whether the player itself runs. */
  get isPlayingForward() {
    return this.isPlaying && !this.isReversed && !this.isScrubbing;
  }

  /** Whether nothing remains to play in the current direction. */
  get isAtEnd() {
    const remainingSec = this.isReversed ? this.positionSec : this.durationSec - this.positionSec;
    return this.isLoaded && remainingSec < END_TOLERANCE_SEC;
  }

  /** `seekPlayer(positionSec)` seeks the player whose events reach the `handle` methods. */
  attachPlayer(seekPlayer) {
    this.seekPlayer = seekPlayer;
  }

  play() {
    if (this.isAtEnd) {
      this.seekTo(this.isReversed ? this.durationSec : 0);
    }
    this.isPlaying = true;
    this.hasEnded = false;
    this.applyState();
  }

  pause() {
    this.isPlaying = false;
    this.applyState();
  }

  setSpeed(speed) {
    this.speed = speed;
    this.applyState();
  }

  setLooping(isLooping) {
    this.isLooping = isLooping;
  }

  setReversed(isReversed) {
    this.isReversed = isReversed;
    this.applyState();
  }

  setScrubbing(isScrubbing) {
    this.isScrubbing = isScrubbing;
    this.applyState();
    // Android reported the end during the scrub and does not report it again.
    if (this.isAtEnd && this.isPlayingForward) {
      this.handleEnd();
    }
  }

  seekTo(positionSec) {
    this.positionSec = positionSec;
    this.seekQueue.requestSeek(positionSec);
  }

  handleLoad({ duration, canPlayFastForward }) {
    this.durationSec = duration;
    this.maxSpeed = canPlayFastForward ? PLAYBACK_SPEEDS.at(-1) : BASIC_MAX_SPEED;
    // A renamed or moved file loads again.
    if (this.positionSec > 0) {
      this.seekTo(this.positionSec);
    }
    this.applyState();
  }

  handleProgress({ currentTime }) {
    if (this.isPlayingForward && !this.seekQueue.isSeeking) {
      this.positionSec = currentTime;
    }
  }

  handleSeek({ seekTime }) {
    this.seekQueue.handleSeekEnd(seekTime);
  }

  /** Android buffers during a seek and reports the seek when that ends. */
  handleBuffer({ isBuffering }) {
    if (isBuffering) {
      this.seekQueue.extendTimeout();
    }
  }

  /**
   * Both phones also report the end of each repetition. Android reports a seek to the end with this
   * event instead of onSeek.
   */
  handleEnd() {
    if (!this.isPlayingForward) {
      this.seekQueue.handleSeekEnd(this.durationSec);
    } else if (!this.isLooping) {
      this.positionSec = this.durationSec;
      this.finishPlayback();
    }
  }

  dispose() {
    this.pause();
    this.seekQueue.cancelSeeks();
  }

  finishPlayback() {
    this.hasEnded = true;
    this.pause();
  }

  /** Brings the player's rate and the reverse timer in line with the controls. */
  applyState() {
    if (this.isPlayingForward) {
      this.playerRate = this.speed;
    }
    clearInterval(this.reverseTimer);
    if (this.isPlaying && this.isReversed && this.isLoaded && !this.isScrubbing) {
      this.lastStepTime = performance.now();
      this.reverseTimer = setInterval(this.stepBackward, REVERSE_STEP_MS);
    }
  }

  stepBackward() {
    const time = performance.now();
    const targetSec = this.positionSec - ((time - this.lastStepTime) / 1000) * this.speed;
    this.lastStepTime = time;
    if (targetSec > 0) {
      this.seekTo(targetSec);
    } else if (this.isLooping) {
      this.seekTo(this.durationSec + (targetSec % this.durationSec));
    } else {
      this.seekTo(0);
      this.finishPlayback();
    }
  }
}
