const lastWork = new WeakMap<object, Promise<unknown>>();

/** Runs work on one part of the phone in order, so that a slow run can't undo a later one. */
export function inTurn<Result>(part: object, work: () => Promise<Result>): Promise<Result> {
  const result = (lastWork.get(part) ?? Promise.resolve()).then(work, work);
  lastWork.set(part, result);
  return result;
}
