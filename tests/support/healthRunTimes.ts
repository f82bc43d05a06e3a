const RUN_START = Date.parse('2026-03-10T07:00:00Z');

export const MINUTES_PER_DAY = 24 * 60;

/** Returns the timestamp that lies `minutes` after the start of the test run. */
export const getTimestamp = (minutes) => RUN_START + minutes * 60_000;

export const getDate = (minutes) => new Date(getTimestamp(minutes));

export const getRange = (from, to) => ({ start: getTimestamp(from), end: getTimestamp(to) });

/** Lists the 365 days up to the day after the test run. */
export const listYear = (health) =>
  health.listRuns(getDate(-364 * MINUTES_PER_DAY), getDate(MINUTES_PER_DAY));

/** Moves the clock of the adapters' caches forward. */
export function advanceCacheClock(milliseconds) {
  const now = performance.now() + milliseconds;
  jest.spyOn(performance, 'now').mockReturnValue(now);
}
