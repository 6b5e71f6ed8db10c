export type Topic =
  | 'attendance'
  | 'settings'
  // The tracking mode, or the office.
  | 'autoMode'
  // Auto mode's last check, or its notice.
  | 'detection'
  | 'notes'
  | 'reminders'
  | 'salary'
  | 'secrets'
  | 'clipboard'
  | 'coffee'
  | 'focus'
  | 'hints'
  | 'backup'
  // Which reminders have a notification pending.
  | 'scheduling'
  // The clock has reached a new minute.
  | 'minute'
  // It may be another day, or another zone. Every query reads again.
  | 'today';

/** Tells the screens and the phone's syncs what has changed, whoever changed it. */
export type Changes = {
  announce: (topic: Topic) => void;
  /** For an import or an erase. */
  announceAll: () => void;
  subscribe: (topics: Topic[], listener: () => void) => () => void;
  /** A number that grows with each change to any of the topics. */
  version: (topics: Topic[]) => number;
};

export function createChanges(): Changes {
  const subscriptions = new Set<{ topics: Topic[]; listener: () => void }>();
  const announced: Partial<Record<Topic, number>> = {};
  let announcedAll = 0;

  return {
    version: (topics) => topics.reduce((sum, topic) => sum + (announced[topic] ?? 0), announcedAll),
    announce(topic) {
      announced[topic] = (announced[topic] ?? 0) + 1;
      for (const { topics, listener } of subscriptions) if (topics.includes(topic)) listener();
    },
    announceAll() {
      announcedAll += 1;
      for (const { listener } of subscriptions) listener();
    },
    subscribe(topics, listener) {
      const subscription = { topics, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
  };
}
