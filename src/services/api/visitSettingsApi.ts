import { api } from './api';
import {
  buildCreateRequest,
  buildUpdateRequest,
  type CreateArgs,
  type UpdateArgs,
} from './requests';
import type { Purpose, Schemas } from './types';

const visitSettingsApi = api.injectEndpoints({
  endpoints: build => ({
    listPurposes: build.query<Schemas['PurposeList'], void>({
      query: () => ({ url: '/purposes' }),
      providesTags: ['purposes'],
    }),
    createPurpose: build.mutation<
      Purpose,
      CreateArgs<Schemas['CreatePurposeRequest']>
    >({
      query: args => buildCreateRequest('/purposes', args),
      invalidatesTags: ['purposes'],
    }),
    updatePurpose: build.mutation<
      Purpose,
      UpdateArgs<Schemas['UpdatePurposeRequest']>
    >({
      query: args => buildUpdateRequest('/purposes', args),
      invalidatesTags: ['purposes'],
    }),
    getVisitorNotice: build.query<Schemas['VisitorNotice'], void>({
      query: () => ({ url: '/visitor-notice' }),
      providesTags: ['notice'],
    }),
    setVisitorNotice: build.mutation<
      Schemas['VisitorNotice'],
      Schemas['SetVisitorNoticeRequest']
    >({
      query: data => ({ url: '/visitor-notice', method: 'PUT', data }),
      invalidatesTags: ['notice'],
    }),
  }),
});

export const {
  useListPurposesQuery,
  useCreatePurposeMutation,
  useUpdatePurposeMutation,
  useGetVisitorNoticeQuery,
  useSetVisitorNoticeMutation,
} = visitSettingsApi;
