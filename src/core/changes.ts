export type Topic =
  | 'attendance'
  | 'settings'
  | 'auto'
  | 'notes'
  | 'reminders'
  | 'salary'
  | 'secrets'
  | 'coffee'
  | 'focus'
  | 'hints'
  // Which reminders have a notification pending.
  | 'scheduling'
  // The clock has reached a new minute.
  | 'minute';

/** How the stores hear that what they show is out of date, whoever wrote it. */
export type Changes = {
  announce: (topic: Topic) => void;
  /** For what can outdate anything: a new day, a return to the foreground. */
  announceAll: () => void;
  subscribe: (topics: Topic[], listener: () => void) => () => void;
};

export function createChanges(): Changes {
  const subscriptions = new Set<{ topics: Topic[]; listener: () => void }>();
  return {
    announce(topic) {
      for (const { topics, listener } of subscriptions) if (topics.includes(topic)) listener();
    },
    announceAll() {
      for (const { listener } of subscriptions) listener();
    },
    subscribe(topics, listener) {
      const subscription = { topics, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
  };
}
