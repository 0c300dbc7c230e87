import { api } from './api';
import {
  buildCreateRequest,
  buildPageRequest,
  buildUpdateRequest,
  cursorPaging,
  type CreateArgs,
  type UpdateArgs,
} from './requests';
import type {
  Dashboard,
  Schemas,
  Topic,
  Visit,
  VisitDetail,
  VisitFilters,
} from './types';

// A visit shows its visitor's name and its purpose's label.
const VISIT_TOPICS: Topic[] = ['visits', 'visitors', 'purposes'];

export const visitsApi = api.injectEndpoints({
  endpoints: build => ({
    getDashboard: build.query<Dashboard, void>({
      query: () => ({ url: '/dashboard' }),
      providesTags: [...VISIT_TOPICS, 'bookings'],
    }),
    listExpectedGuests: build.query<Schemas['ExpectedGuestList'], void>({
      query: () => ({ url: '/expected-guests' }),
      providesTags: ['bookings', 'rooms', 'users'],
    }),
    getRollCall: build.query<Schemas['RollCall'], void>({
      query: () => ({ url: '/roll-call' }),
      providesTags: ['visits', 'visitors'],
    }),
    listVisits: build.infiniteQuery<Schemas['VisitPage'], VisitFilters, string>(
      {
        infiniteQueryOptions: cursorPaging,
        query: ({ queryArg, pageParam }) =>
          buildPageRequest('/visits', pageParam, queryArg),
        providesTags: VISIT_TOPICS,
      },
    ),
    listVisitorVisits: build.infiniteQuery<
      Schemas['VisitPage'],
      string,
      string
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: visitorId, pageParam }) =>
        buildPageRequest(`/visitors/${visitorId}/visits`, pageParam),
      providesTags: VISIT_TOPICS,
    }),
    getVisit: build.query<VisitDetail, string>({
      query: id => ({ url: `/visits/${id}` }),
      providesTags: [...VISIT_TOPICS, 'bookings'],
    }),
    createVisit: build.mutation<
      Visit,
      CreateArgs<Schemas['CreateVisitRequest']>
    >({
      query: args => buildCreateRequest('/visits', args),
      invalidatesTags: ['visits', 'bookings'],
    }),
    updateVisit: build.mutation<
      Visit,
      UpdateArgs<Schemas['UpdateVisitRequest']>
    >({
      query: args => buildUpdateRequest('/visits', args),
      invalidatesTags: ['visits'],
    }),
    clockOut: build.mutation<Visit, string>({
      query: id => ({ url: `/visits/${id}/clock-out`, method: 'POST' }),
      invalidatesTags: ['visits'],
    }),
    editClockOut: build.mutation<
      Visit,
      UpdateArgs<Schemas['EditClockOutRequest']>
    >({
      query: ({ id, body }) => ({
        url: `/visits/${id}/clock-out`,
        method: 'PATCH',
        data: body,
      }),
      invalidatesTags: ['visits'],
    }),
  }),
});

export const {
  useGetDashboardQuery,
  useListExpectedGuestsQuery,
  useGetRollCallQuery,
  useListVisitsInfiniteQuery,
  useListVisitorVisitsInfiniteQuery,
  useGetVisitQuery,
  useCreateVisitMutation,
  useUpdateVisitMutation,
  useClockOutMutation,
  useEditClockOutMutation,
} = visitsApi;
