import type { Figures } from './figures';

/** A goal split into the days that fill it. The three parts add up to the goal. */
export type Progress = { goal: number; done: number; planned: number; unplanned: number };

/** With no target, the goal is every day that counts. */
export function progressOf(figures: Figures): Progress {
  const goal = figures.result?.required ?? figures.countedDays;
  const done = Math.min(figures.office, goal);
  const planned = Math.min(figures.plannedOffice, goal - done);
  return { goal, done, planned, unplanned: goal - done - planned };
}

/** How far round the ring the logged days reach, and how far with the plans, from 0 to 1. */
export function ringShares(figures: Figures): { filled: number; projected: number } {
  if (figures.result?.verdict === 'met') return { filled: 1, projected: 1 };
  const { goal, done, planned } = progressOf(figures);
  if (goal === 0) return { filled: 0, projected: 0 };
  return { filled: done / goal, projected: (done + planned) / goal };
}
