import { buildOfflineCache } from './offlineCache';

const DAY_MS = 24 * 60 * 60 * 1000;

function createEntry(endpointName, fields = {}) {
  return {
    endpointName,
    status: 'fulfilled',
    data: {},
    fulfilledTimeStamp: Date.now(),
    ...fields,
  };
}

function getStoredKeys(queries) {
  return Object.keys(buildOfflineCache({ queries }).queries);
}

test('stores only allowlisted endpoints', () => {
  expect(
    getStoredKeys({
      dashboard: createEntry('getDashboard'),
      image: createEntry('getImage'),
    }),
  ).toEqual(['dashboard']);
});

test('does not store search results', () => {
  const queries = {
    recent: createEntry('listVisitors', { originalArgs: { q: '' } }),
    search: createEntry('listVisitors', { originalArgs: { q: 'diaz' } }),
  };

  expect(getStoredKeys(queries)).toEqual(['recent']);
});

test('stores only the first page of a list', () => {
  const visits = createEntry('listVisits', {
    data: { pages: ['first', 'second'], pageParams: ['', 'cursor'] },
  });

  expect(
    buildOfflineCache({ queries: { visits } }).queries.visits.data,
  ).toEqual({ pages: ['first'], pageParams: [''] });
});

test('stores an entry that is being refetched as fulfilled', () => {
  const dashboard = createEntry('getDashboard', { status: 'pending' });

  expect(
    buildOfflineCache({ queries: { dashboard } }).queries.dashboard.status,
  ).toBe('fulfilled');
});

test('drops the older entry when two exceed the size limit', () => {
  const data = 'x'.repeat(300_000);
  const queries = {
    older: createEntry('getVisit', {
      data,
      fulfilledTimeStamp: Date.now() - DAY_MS,
    }),
    newer: createEntry('getVisit', { data }),
  };

  expect(getStoredKeys(queries)).toEqual(['newer']);
});

test('drops an entry older than a week', () => {
  expect(
    getStoredKeys({
      visit: createEntry('getVisit', {
        fulfilledTimeStamp: Date.now() - 8 * DAY_MS,
      }),
    }),
  ).toEqual([]);
});

test('stores the roll call whatever its size and age', () => {
  const rollCall = createEntry('getRollCall', {
    data: 'x'.repeat(600_000),
    fulfilledTimeStamp: 0,
  });

  expect(getStoredKeys({ rollCall })).toEqual(['rollCall']);
});
