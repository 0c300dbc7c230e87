import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';
import type { Topic } from './types';

/** Cache tags are the topics of the event stream, so a change event invalidates its own name. */
export const ALL_TOPICS: Topic[] = [
  'visits',
  'visitors',
  'purposes',
  'notice',
  'bookings',
  'rooms',
  'users',
];

/** The API slice. Each area injects its endpoints. */
export const api = createApi({
  baseQuery,
  tagTypes: ALL_TOPICS,
  // By default, one slow download would hold back every refetch.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
