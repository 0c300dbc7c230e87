import { ALL_TOPICS } from '../api/api';
import { startLiveUpdates } from './liveUpdates';

/** Lets a test act as the server of the real react-native-sse client. */
class FakeXMLHttpRequest {
  static LOADING = 3;
  static DONE = 4;
  responseText = '';
  isAborted = false;
  open() {}
  setRequestHeader() {}
  send() {
    requests.push(this);
  }
  abort() {
    this.isAborted = true;
  }
  receiveText(status, readyState, text) {
    Object.assign(this, {
      status,
      readyState,
      responseText: this.responseText + text,
    });
    this.onreadystatechange();
  }
}

let requests;
let callbacks;
let stopLiveUpdates;

function sendEvent(name, data) {
  requests
    .at(-1)
    .receiveText(
      200,
      FakeXMLHttpRequest.LOADING,
      `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`,
    );
}

function endResponse(status) {
  requests.at(-1).receiveText(status, FakeXMLHttpRequest.DONE, '');
}

/** Opens the stream and lets the refetch that follows a connection pass. */
function completeConnection() {
  sendEvent('heartbeat', {});
  jest.advanceTimersByTime(1_000);
  callbacks.refetchTopics.mockClear();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  global.XMLHttpRequest = FakeXMLHttpRequest;
  requests = [];
  callbacks = {
    refetchTopics: jest.fn(),
    onHeartbeat: jest.fn(),
    onDisconnect: jest.fn(),
  };
  stopLiveUpdates = startLiveUpdates({
    url: '/events',
    token: 'token',
    ...callbacks,
  });
  jest.advanceTimersByTime(0);
});

afterEach(() => stopLiveUpdates());

test('refetches every topic on connection', () => {
  sendEvent('heartbeat', {});

  expect(callbacks.refetchTopics.mock.calls).toEqual([[ALL_TOPICS]]);
});

test('coalesces a burst of events into one refetch a second', () => {
  completeConnection();

  ['visits', 'visits', 'rooms', 'visits'].forEach(topic =>
    sendEvent('change', { topic }),
  );
  jest.advanceTimersByTime(5_000);

  expect(callbacks.refetchTopics.mock.calls).toEqual([
    [['visits']],
    [['visits', 'rooms']],
  ]);
});

test('refetches every topic after the server ends and reopens the stream', () => {
  completeConnection();

  endResponse(200);
  jest.advanceTimersByTime(1_000);
  sendEvent('heartbeat', {});

  expect(callbacks.refetchTopics.mock.calls).toEqual([[ALL_TOPICS]]);
});

test('reconnects when heartbeats stop', () => {
  completeConnection();

  jest.advanceTimersByTime(46_000);

  expect(requests.map(request => request.isAborted)).toEqual([true, false]);
});

test('doubles the reconnect delay after each failure', () => {
  const delaysInSeconds = [1, 2, 3].map(requestCount => {
    const failedAtMs = Date.now();
    endResponse(503);
    while (requests.length === requestCount) {
      jest.advanceTimersToNextTimer();
    }
    return Math.round((Date.now() - failedAtMs) / 1_000);
  });

  expect(delaysInSeconds).toEqual([1, 2, 4]);
});

test('reports the status of a refused connection', () => {
  endResponse(401);
  jest.advanceTimersByTime(0);

  expect(callbacks.onDisconnect).toHaveBeenCalledWith(401);
});

test('polls every 10 seconds while disconnected', () => {
  jest.advanceTimersByTime(30_000);

  expect(callbacks.refetchTopics).toHaveBeenCalledTimes(3);
});

test('does not poll while connected', () => {
  completeConnection();

  jest.advanceTimersByTime(30_000);

  expect(callbacks.refetchTopics).not.toHaveBeenCalled();
});

test('leaves no timer after stopping a refused stream', () => {
  endResponse(401);
  jest.advanceTimersByTime(0);

  stopLiveUpdates();

  expect(jest.getTimerCount()).toBe(0);
});
