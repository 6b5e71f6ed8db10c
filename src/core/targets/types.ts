import type { Month } from '../time/days';

export type Target = { type: 'days' | 'percent'; value: number };

/** Each one holds until the next. */
export type MonthTarget = { month: Month } & (Target | { type: 'none' });
