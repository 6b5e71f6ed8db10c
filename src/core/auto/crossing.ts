/** What the phone's side knows about an Enter or an Exit. The event itself carries no time. */
export type FenceEvent = {
  /** At each registration and cold start, the phone reports where it is as if it had just moved. */
  mayBeRepeat: boolean;
  /** iOS holds a closed app's events until it is opened, so one that comes then may be days old. */
  mayBeOld: boolean;
  /**
   * Only on an event for which Android started the closed app: an instant since which the phone
   * has not restarted, and the app has not been updated.
   */
  noRestartSince?: number;
};

/** The side of the fence that an event put the phone on, and the instant that it came. */
export type FenceState = { side: 'inside' | 'outside'; at: number };

type FenceHistory = { previous: FenceState | null; registeredAt: number | null };

/** Whether the phone crossed the fence just now. Only then does the event's time mean anything. */
export function isCrossing(
  { mayBeRepeat, noRestartSince }: FenceEvent,
  current: FenceState,
  { previous, registeredAt }: FenceHistory,
): boolean {
  if (previous?.side === current.side) return false;
  if (noRestartSince === undefined) return !mayBeRepeat;
  if (previous === null || registeredAt === null) return false;

  // Before a restart or a registration, the phone may have changed sides with nothing watching.
  const watchedSince = Math.max(noRestartSince, registeredAt);
  return watchedSince <= previous.at && previous.at <= current.at;
}
