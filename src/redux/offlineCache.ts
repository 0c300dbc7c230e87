import { createAction, type Middleware } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { api } from '../services/api/api';

export type ApiState = ReturnType<typeof api.reducer>;
type QueryEntry = NonNullable<ApiState['queries'][string]>;

/** Stored whatever their size and age: the evacuation list, and the count that reveals an anonymization. */
const ESSENTIAL_ENDPOINTS = ['getRollCall', 'getDashboard'];

/** The queries that can be read offline. Images, searches and mutations are never stored. */
const OFFLINE_ENDPOINTS = [
  ...ESSENTIAL_ENDPOINTS,
  'getBooking',
  'getReport',
  'getSchedule',
  'getVisit',
  'getVisitor',
  'getVisitorNotice',
  'listDayBookings',
  'listExpectedGuests',
  'listMyBookings',
  'listPurposes',
  'listRooms',
  'listUsers',
  'listVisitors',
  'listVisitorVisits',
  'listVisits',
];

// Android cannot read a stored value above 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_CHARACTERS = 500_000;
const MAX_CACHE_AGE_MS = 7 * 24 * 60 * 60 * 1000;

function isOfflineEntry(entry: QueryEntry | undefined): entry is QueryEntry {
  const args: unknown = entry?.originalArgs;
  const isSearch =
    typeof args === 'object' && args !== null && 'q' in args && Boolean(args.q);
  return (
    entry?.data !== undefined &&
    OFFLINE_ENDPOINTS.includes(entry.endpointName ?? '') &&
    !isSearch
  );
}

/**
 * RTK Query drops an entry that no screen shows when it is invalidated or idle. Offline entries stay,
 * and are refetched when a screen next shows them.
 */
export const retainOfflineEntries: Middleware<object, { api: ApiState }> =
  store => next => action => {
    const isOfflineRemoval =
      api.internalActions.removeQueryResult.match(action) &&
      isOfflineEntry(
        store.getState().api.queries[action.payload.queryCacheKey],
      );
    return isOfflineRemoval ? action : next(action);
  };

/** Removes an entry that `retainOfflineEntries` would keep. */
export const evictOfflineEntry = createAction<string>(
  'offlineCache/evictOfflineEntry',
);

/** The API slice's reducer, extended by `evictOfflineEntry`. */
export const apiReducer: typeof api.reducer = (state, action) => {
  if (
    state &&
    evictOfflineEntry.match(action) &&
    isOfflineEntry(state.queries[action.payload])
  ) {
    const queries = { ...state.queries };
    delete queries[action.payload];
    return { ...state, queries };
  }
  return api.reducer(state, action);
};

/** Returns the part of the API state to store: the newest offline entries that fit the size limit. */
export function buildOfflineCache({ queries }: ApiState) {
  const entries = Object.entries(queries)
    .flatMap(([cacheKey, entry]) =>
      isOfflineEntry(entry)
        ? [{ cacheKey, entry, ageMs: getAgeMs(entry) }]
        : [],
    )
    .filter(({ ageMs }) => ageMs < MAX_CACHE_AGE_MS)
    .sort((first, second) => first.ageMs - second.ageMs);

  const storedQueries: Record<string, object> = {};
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  for (const { cacheKey, entry } of entries) {
    // An entry that is being refetched, or whose refetch failed, still has usable data.
    const storedEntry = {
      ...entry,
      status: QueryStatus.fulfilled,
      error: undefined,
      data: keepFirstPage(entry.data),
    };
    const characterCount = JSON.stringify(storedEntry).length;
    if (characterCount <= remainingCharacters || isEssentialEntry(entry)) {
      storedQueries[cacheKey] = storedEntry;
      remainingCharacters -= characterCount;
    }
  }
  return { queries: storedQueries };
}

function isEssentialEntry(entry: QueryEntry): boolean {
  return ESSENTIAL_ENDPOINTS.includes(entry.endpointName ?? '');
}

function getAgeMs(entry: QueryEntry): number {
  return isEssentialEntry(entry)
    ? -Infinity
    : Date.now() - (entry.fulfilledTimeStamp ?? 0);
}

function keepFirstPage(data: unknown): unknown {
  if (
    typeof data === 'object' &&
    data !== null &&
    'pages' in data &&
    Array.isArray(data.pages)
  ) {
    return { pages: data.pages.slice(0, 1), pageParams: [''] };
  }
  return data;
}
