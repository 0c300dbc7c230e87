import { api } from './api';
import {
  buildCreateRequest,
  buildUpdateRequest,
  type CreateArgs,
  type UpdateArgs,
} from './requests';
import type { QueryParams, Room, Schemas } from './types';

const roomsApi = api.injectEndpoints({
  endpoints: build => ({
    listRooms: build.query<Schemas['RoomList'], QueryParams<'listRooms'>>({
      query: params => ({ url: '/rooms', params }),
      providesTags: ['rooms'],
    }),
    previewSlots: build.query<Schemas['TimeRangeList'], number>({
      query: slotMinutes => ({ url: '/slot-preview', params: { slotMinutes } }),
      providesTags: ['rooms'],
    }),
    getRoomImpact: build.query<
      Schemas['RoomImpact'],
      { id: string } & QueryParams<'getRoomImpact'>
    >({
      query: ({ id, ...params }) => ({ url: `/rooms/${id}/impact`, params }),
    }),
    createRoom: build.mutation<Room, CreateArgs<Schemas['CreateRoomRequest']>>({
      query: args => buildCreateRequest('/rooms', args),
      invalidatesTags: ['rooms'],
    }),
    updateRoom: build.mutation<Room, UpdateArgs<Schemas['UpdateRoomRequest']>>({
      query: args => buildUpdateRequest('/rooms', args),
      invalidatesTags: ['rooms'],
    }),
  }),
});

export const {
  useListRoomsQuery,
  usePreviewSlotsQuery,
  useLazyGetRoomImpactQuery,
  useCreateRoomMutation,
  useUpdateRoomMutation,
} = roomsApi;
