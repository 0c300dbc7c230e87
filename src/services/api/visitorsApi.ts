import { api } from './api';
import {
  buildCreateRequest,
  buildPageRequest,
  buildUpdateRequest,
  cursorPaging,
  type CreateArgs,
  type UpdateArgs,
} from './requests';
import { limits } from './limits.gen';
import type { QueryParams, Schemas, Visitor } from './types';

export const visitorsApi = api.injectEndpoints({
  endpoints: build => ({
    listVisitors: build.infiniteQuery<
      Schemas['VisitorPage'],
      Pick<QueryParams<'listVisitors'>, 'q'>,
      string
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) =>
        buildPageRequest('/visitors', pageParam, queryArg),
      providesTags: ['visitors', 'visits'],
    }),
    findReturningVisitors: build.query<
      Schemas['VisitorPage'],
      Omit<QueryParams<'listVisitors'>, 'q'>
    >({
      query: params => ({
        url: '/visitors',
        params: { ...params, limit: limits.PageSize.maximum },
      }),
      providesTags: ['visitors'],
    }),
    getVisitor: build.query<Visitor, string>({
      query: id => ({ url: `/visitors/${id}` }),
      providesTags: ['visitors', 'visits'],
    }),
    getCheckInDefaults: build.query<Schemas['CheckInDefaults'], string>({
      query: visitorId => ({ url: `/visitors/${visitorId}/check-in-defaults` }),
      providesTags: ['visits'],
    }),
    createVisitor: build.mutation<
      Visitor,
      CreateArgs<Schemas['CreateVisitorRequest']>
    >({
      query: args => buildCreateRequest('/visitors', args),
      invalidatesTags: ['visitors'],
    }),
    updateVisitor: build.mutation<
      Visitor,
      UpdateArgs<Schemas['UpdateVisitorRequest']>
    >({
      query: args => buildUpdateRequest('/visitors', args),
      invalidatesTags: ['visitors'],
    }),
    anonymizeVisitor: build.mutation<Visitor, string>({
      query: id => ({ url: `/visitors/${id}/anonymize`, method: 'POST' }),
      invalidatesTags: ['visitors', 'bookings'],
    }),
  }),
});

export const {
  useListVisitorsInfiniteQuery,
  useFindReturningVisitorsQuery,
  useGetVisitorQuery,
  useGetCheckInDefaultsQuery,
  useCreateVisitorMutation,
  useUpdateVisitorMutation,
  useAnonymizeVisitorMutation,
} = visitorsApi;
