export const MAX_HOME_HOURS = 24;

const MS_AN_HOUR = 3_600_000;

/** Rounded half up to two decimals. It adds whole milliseconds, which floating point keeps exact. */
export function sumHours(hours: number[]): number {
  const ms = hours.reduce((sum, each) => sum + Math.round(each * MS_AN_HOUR), 0);
  return Math.round(ms / (MS_AN_HOUR / 100)) / 100;
}
