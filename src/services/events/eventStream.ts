import EventSource from 'react-native-sse';
import type { Schemas, ServerClock, Topic } from '../api/types';

const CONNECT_TIMEOUT_MS = 10_000;
// The server sends a heartbeat every 20 seconds.
const HEARTBEAT_TIMEOUT_MS = 45_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
// XMLHttpRequest keeps the whole response in memory, so a long stream is replaced.
const MAX_EVENTS_PER_CONNECTION = 2_000;

export interface EventStreamOptions {
  url: string;
  token: string;
  onConnect(): void;
  /** `status` is the HTTP status of a refused connection, or 0. */
  onDisconnect(status: number): void;
  onHeartbeat(clock: ServerClock): void;
  onChange(topic: Topic): void;
}

/** Keeps one event stream open, reconnecting with backoff. Returns the function that closes it. */
export function openEventStream(options: EventStreamOptions): () => void {
  let source: EventSource<'heartbeat' | 'change'> | undefined;
  // The heartbeat timeout while a source exists, and the reconnect delay otherwise.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let eventCount = 0;

  function restartTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSource() {
    clearTimeout(timer);
    source?.removeAllEventListeners();
    source?.close();
    source = undefined;
  }

  function scheduleReconnect(status = 0) {
    closeSource();
    restartTimer(openSource, getReconnectDelayMs(failureCount));
    failureCount += 1;
    options.onDisconnect(status);
  }

  function countEvent() {
    eventCount += 1;
    restartTimer(
      () => scheduleReconnect(),
      eventCount < MAX_EVENTS_PER_CONNECTION ? HEARTBEAT_TIMEOUT_MS : 0,
    );
    if (eventCount === 1) {
      failureCount = 0;
      options.onConnect();
    }
  }

  function openSource() {
    eventCount = 0;
    restartTimer(() => scheduleReconnect(), CONNECT_TIMEOUT_MS);
    source = new EventSource(options.url, {
      headers: { Authorization: `Bearer ${options.token}` },
      timeoutBeforeConnection: 0,
      // The library reports no event when the server ends a stream; it reopens it after this delay.
      pollingInterval: getReconnectDelayMs(0),
    });
    source.addEventListener('open', () => {
      eventCount = 0;
    });
    // The library schedules its own retry after this listener returns, so closing must wait until then.
    source.addEventListener('error', event =>
      restartTimer(
        () => scheduleReconnect(event.type === 'error' ? event.xhrStatus : 0),
        0,
      ),
    );
    source.addEventListener('heartbeat', event => {
      countEvent();
      options.onHeartbeat(JSON.parse(String(event.data)));
    });
    source.addEventListener('change', event => {
      countEvent();
      const change: Schemas['ChangeEvent'] = JSON.parse(String(event.data));
      options.onChange(change.topic);
    });
  }

  openSource();
  return closeSource;
}

/** Doubles with each failure. The jitter keeps an office's phones from reconnecting together. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    MIN_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}
