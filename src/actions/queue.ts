const lastWork = new WeakMap<object, Promise<unknown>>();

/**
 * Runs work on one part of the phone in order, so that a slow run can't undo a later one. Work that
 * stores the user's data after a wait takes the database's turn, so that it can't outlast an erase.
 */
export function enqueue<Result>(part: object, work: () => Promise<Result>): Promise<Result> {
  const result = (lastWork.get(part) ?? Promise.resolve()).then(work, work);
  lastWork.set(part, result);
  return result;
}
