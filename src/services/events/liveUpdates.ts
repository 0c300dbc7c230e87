import { ALL_TOPICS } from '../api/api';
import type { Topic } from '../api/types';
import { openEventStream, type EventStreamOptions } from './eventStream';

const REFETCH_INTERVAL_MS = 1_000;
const POLLING_INTERVAL_MS = 10_000;

interface LiveUpdateOptions extends Omit<
  EventStreamOptions,
  'onConnect' | 'onChange'
> {
  /** Called at most once a second, with the topics whose data may have changed. */
  refetchTopics(topics: Topic[]): void;
}

/** Refetches on events and on every connection, and polls while the stream is down. Returns the stop function. */
export function startLiveUpdates({
  refetchTopics,
  ...streamOptions
}: LiveUpdateOptions): () => void {
  const pendingTopics = new Set<Topic>();
  let cooldownTimer: ReturnType<typeof setTimeout> | undefined;
  let isConnected = false;

  function flushTopics() {
    const topics = [...pendingTopics];
    pendingTopics.clear();
    cooldownTimer = undefined;
    if (topics.length > 0) {
      cooldownTimer = setTimeout(flushTopics, REFETCH_INTERVAL_MS);
      refetchTopics(topics);
    }
  }

  function queueTopics(topics: Topic[]) {
    topics.forEach(topic => pendingTopics.add(topic));
    if (cooldownTimer === undefined) {
      flushTopics();
    }
  }

  const pollingTimer = setInterval(
    () => queueTopics(isConnected ? [] : ALL_TOPICS),
    POLLING_INTERVAL_MS,
  );
  const closeStream = openEventStream({
    ...streamOptions,
    onChange: topic => queueTopics([topic]),
    onConnect: () => {
      isConnected = true;
      queueTopics(ALL_TOPICS);
    },
    onDisconnect: status => {
      isConnected = false;
      streamOptions.onDisconnect(status);
    },
  });

  return () => {
    closeStream();
    clearInterval(pollingTimer);
    clearTimeout(cooldownTimer);
  };
}
