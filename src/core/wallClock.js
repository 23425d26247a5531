// Wall-clock text, such as "2021-08-28T23:30:00", names no time zone and sorts as text.

const MS_PER_MINUTE = 60_000;

/** Returns the wall-clock text of `timestamp` in the device's time zone. */
export function toWallClock(timestamp) {
  const offsetMs = new Date(timestamp).getTimezoneOffset() * MS_PER_MINUTE;
  return new Date(timestamp - offsetMs).toISOString().slice(0, 19);
}
