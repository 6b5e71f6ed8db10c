const lastWork = new WeakMap<object, Promise<unknown>>();

/**
 * Runs the work after all earlier work queued for the same service, so that a slow run can't undo
 * a later one. Work that writes records after an await queues on `db`, so that an erase waits for it.
 */
export function enqueue<Result>(service: object, work: () => Promise<Result>): Promise<Result> {
  const result = (lastWork.get(service) ?? Promise.resolve()).then(work, work);
  lastWork.set(service, result);
  return result;
}
