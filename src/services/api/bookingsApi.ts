import { api } from './api';
import {
  buildCreateRequest,
  buildPageRequest,
  buildUpdateRequest,
  cursorPaging,
  type CreateArgs,
  type UpdateArgs,
} from './requests';
import type { Booking, QueryParams, Schemas, Topic } from './types';

// A booking shows its room's name and its members' names.
const BOOKING_TOPICS: Topic[] = ['bookings', 'rooms', 'users'];

const bookingsApi = api.injectEndpoints({
  endpoints: build => ({
    getSchedule: build.query<Schemas['Schedule'], string>({
      query: date => ({ url: '/schedule', params: { date } }),
      providesTags: ['bookings', 'rooms'],
    }),
    suggestRooms: build.query<
      Schemas['RoomSuggestionList'],
      QueryParams<'suggestRooms'>
    >({
      query: params => ({ url: '/room-suggestions', params }),
      providesTags: ['bookings', 'rooms'],
    }),
    listMyBookings: build.infiniteQuery<Schemas['BookingPage'], void, string>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => buildPageRequest('/bookings/mine', pageParam),
      providesTags: BOOKING_TOPICS,
    }),
    listDayBookings: build.infiniteQuery<
      Schemas['BookingPage'],
      string,
      string
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: date, pageParam }) =>
        buildPageRequest('/bookings', pageParam, { date }),
      providesTags: BOOKING_TOPICS,
    }),
    listOrganizerBookings: build.infiniteQuery<
      Schemas['BookingPage'],
      string,
      string
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: userId, pageParam }) =>
        buildPageRequest(`/users/${userId}/bookings`, pageParam),
      providesTags: BOOKING_TOPICS,
    }),
    getBooking: build.query<Booking, string>({
      query: id => ({ url: `/bookings/${id}` }),
      providesTags: BOOKING_TOPICS,
    }),
    createBooking: build.mutation<
      Booking,
      CreateArgs<Schemas['CreateBookingRequest']>
    >({
      query: args => buildCreateRequest('/bookings', args),
      invalidatesTags: ['bookings'],
    }),
    createSeries: build.mutation<
      Schemas['Series'],
      CreateArgs<Schemas['CreateSeriesRequest']>
    >({
      query: args => buildCreateRequest('/booking-series', args),
      invalidatesTags: ['bookings'],
    }),
    updateBooking: build.mutation<
      Booking,
      UpdateArgs<Schemas['UpdateBookingRequest']>
    >({
      query: args => buildUpdateRequest('/bookings', args),
      invalidatesTags: ['bookings'],
    }),
    cancelBooking: build.mutation<
      Booking,
      { id: string } & QueryParams<'cancelBooking'>
    >({
      query: ({ id, ...params }) => ({
        url: `/bookings/${id}/cancel`,
        method: 'POST',
        params,
      }),
      invalidatesTags: ['bookings'],
    }),
    endBooking: build.mutation<Booking, string>({
      query: id => ({ url: `/bookings/${id}/end`, method: 'POST' }),
      invalidatesTags: ['bookings'],
    }),
  }),
});

export const {
  useGetScheduleQuery,
  useSuggestRoomsQuery,
  useListMyBookingsInfiniteQuery,
  useListDayBookingsInfiniteQuery,
  useListOrganizerBookingsInfiniteQuery,
  useGetBookingQuery,
  useCreateBookingMutation,
  useCreateSeriesMutation,
  useUpdateBookingMutation,
  useCancelBookingMutation,
  useEndBookingMutation,
} = bookingsApi;
