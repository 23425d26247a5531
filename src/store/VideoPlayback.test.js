import { VideoPlayback } from './VideoPlayback';

const DURATION_SEC = 60;

/**
 * The seek behavior of react-native-video 6.19. Each factory returns a seek function, which
 * appends the positions whose frame it showed to `shownPositions`.
 */
const PLAYER_FACTORIES = {
  // A new seek cancels the one in flight, which is still reported. A seek to the current time is not.
  ios({ playback, shownPositions, seekDurationMs }) {
    let pendingSeek = null;
    return (seekTime) => {
      if (seekTime === shownPositions.at(-1)) {
        return;
      }
      if (pendingSeek) {
        const cancelledSeek = pendingSeek;
        clearTimeout(cancelledSeek.timer);
        setTimeout(() => playback.handleSeek({ seekTime: cancelledSeek.seekTime }), 1);
      }
      const timer = setTimeout(() => {
        pendingSeek = null;
        shownPositions.push(seekTime);
        playback.handleSeek({ seekTime });
      }, seekDurationMs);
      pendingSeek = { seekTime, timer };
    };
  },

  // A seek buffers. Only the last one is reported, in whole milliseconds, when buffering ends.
  // A seek to the end reports only the end.
  android({ playback, shownPositions, seekDurationMs }) {
    let timer = null;
    return (seekTime) => {
      if (timer === null) {
        setTimeout(() => playback.handleBuffer({ isBuffering: true }), 1);
      }
      clearTimeout(timer);
      timer = setTimeout(() => {
        timer = null;
        shownPositions.push(seekTime);
        if (seekTime === DURATION_SEC) {
          playback.handleEnd();
          return;
        }
        playback.handleSeek({ seekTime: Math.round(seekTime * 1000) / 1000 });
        playback.handleBuffer({ isBuffering: false });
      }, seekDurationMs);
    };
  },

  silent: ({ shownPositions }) => shownPositions.push.bind(shownPositions),
};

function startPlayback({ platform = 'ios', seekDurationMs = 20, positionSec = 30 } = {}) {
  const playback = new VideoPlayback();
  const shownPositions = [];
  playback.attachPlayer(PLAYER_FACTORIES[platform]({ playback, shownPositions, seekDurationMs }));
  playback.handleLoad({ duration: DURATION_SEC, canPlayFastForward: true });
  playback.play();
  playback.handleProgress({ currentTime: positionSec });
  return { playback, shownPositions };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['ios', 'android'])('in reverse on %s', (platform) => {
  test.each([0.25, 2, 4])('shows about 25 frames a second at speed %s', (speed) => {
    const { playback, shownPositions } = startPlayback({ platform });
    playback.setSpeed(speed);

    playback.setReversed(true);
    jest.advanceTimersByTime(4020);

    expect(shownPositions).toHaveLength(100);
    expect(shownPositions.at(-1)).toBeCloseTo(30 - 4 * speed);
  });

  test('keeps its speed and still shows frames when a seek outlasts the timeout', () => {
    const { playback, shownPositions } = startPlayback({ platform, seekDurationMs: 600 });
    playback.setSpeed(2);

    playback.setReversed(true);
    jest.advanceTimersByTime(10_000);

    expect(playback.positionSec).toBeCloseTo(10);
    expect(shownPositions.length).toBeGreaterThanOrEqual(10);
    expect(shownPositions.at(-1)).toBeLessThan(13);
  });

  test('continues from the end when it loops', () => {
    const { playback, shownPositions } = startPlayback({ platform, positionSec: 1 });
    playback.setLooping(true);

    playback.setReversed(true);
    jest.advanceTimersByTime(3020);

    expect(shownPositions.at(-1)).toBeCloseTo(DURATION_SEC - 2);
  });

  test('stops on the first frame when it does not loop', () => {
    const { playback, shownPositions } = startPlayback({ platform, positionSec: 1 });

    playback.setReversed(true);
    jest.advanceTimersByTime(3000);

    expect(shownPositions.at(-1)).toBe(0);
    expect(playback.isPlaying).toBe(false);
  });
});

test('steps back four times a second when the player reports no seek', () => {
  const { playback, shownPositions } = startPlayback({ platform: 'silent' });

  playback.setReversed(true);
  jest.advanceTimersByTime(2000);

  expect(shownPositions).toHaveLength(8);
});

test('pauses the player itself in reverse', () => {
  const { playback } = startPlayback();

  playback.setReversed(true);

  expect(playback).toMatchObject({ isPlaying: true, isPlayingForward: false });
});

test('ignores the end that Android reports for a seek to the last frame', () => {
  const { playback } = startPlayback({ platform: 'android' });
  playback.setReversed(true);

  playback.handleEnd();

  expect(playback.isPlaying).toBe(true);
});

test('steps back at once from a seek to the end on Android', () => {
  const { playback, shownPositions } = startPlayback({ platform: 'android', positionSec: 0 });
  playback.setReversed(true);
  playback.play();

  jest.advanceTimersByTime(200);

  expect(shownPositions.at(-1)).toBeLessThan(DURATION_SEC);
});

test('stops when a scrub is released at the end', () => {
  const { playback } = startPlayback({ platform: 'android' });
  playback.setScrubbing(true);
  playback.seekTo(DURATION_SEC);
  jest.advanceTimersByTime(100);

  playback.setScrubbing(false);

  expect(playback.isPlaying).toBe(false);
});

test('ignores the end of a repetition', () => {
  const { playback } = startPlayback();
  playback.setLooping(true);

  playback.handleEnd();

  expect(playback.isPlaying).toBe(true);
});

test('starts over after the end', () => {
  const { playback, shownPositions } = startPlayback();
  playback.handleEnd();

  playback.play();
  jest.runAllTimers();

  expect(shownPositions).toEqual([0]);
});

test('starts from the end when it plays in reverse from the first frame', () => {
  const { playback } = startPlayback({ positionSec: 0 });
  playback.pause();
  playback.setReversed(true);

  playback.play();
  jest.advanceTimersByTime(1000);

  expect(playback.positionSec).toBeCloseTo(DURATION_SEC - 1);
});

test('seeks only to the first and the latest position of a quick scrub', () => {
  const { playback, shownPositions } = startPlayback();

  playback.setScrubbing(true);
  [10, 11, 12, 13].forEach(playback.seekTo);
  jest.runAllTimers();

  expect(shownPositions).toEqual([10, 13]);
});

test('ignores progress from before a seek', () => {
  const { playback } = startPlayback();

  playback.seekTo(5);
  playback.handleProgress({ currentTime: 30.1 });

  expect(playback.positionSec).toBe(5);
});

test("keeps the player's rate while paused", () => {
  const { playback } = startPlayback();
  playback.pause();

  playback.setSpeed(4);

  expect(playback.playerRate).toBe(1);
});

test("changes the player's rate once it plays forward", () => {
  const { playback } = startPlayback();
  playback.pause();
  playback.setSpeed(4);

  playback.play();

  expect(playback.playerRate).toBe(4);
});

test('limits the speed to 2 for a clip that iOS cannot fast-forward', () => {
  const playback = new VideoPlayback();

  playback.handleLoad({ duration: DURATION_SEC, canPlayFastForward: false });

  expect(playback.maxSpeed).toBe(2);
});

test('leaves no timer after dispose', () => {
  const { playback } = startPlayback({ platform: 'silent' });
  playback.setReversed(true);
  jest.advanceTimersByTime(100);

  playback.dispose();

  expect(jest.getTimerCount()).toBe(0);
});
