import type { LocalFile } from '../../platform/types';
import { api } from './api';
import {
  buildCreateRequest,
  buildPageRequest,
  buildUpdateRequest,
  cursorPaging,
  type CreateArgs,
  type UpdateArgs,
} from './requests';
import type { QueryParams, Schemas, User } from './types';

const usersApi = api.injectEndpoints({
  endpoints: build => ({
    listUsers: build.infiniteQuery<
      Schemas['UserPage'],
      QueryParams<'listUsers'>,
      string
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) =>
        buildPageRequest('/users', pageParam, queryArg),
      providesTags: ['users'],
    }),
    getUser: build.query<User, string>({
      query: id => ({ url: `/users/${id}` }),
      providesTags: ['users'],
    }),
    createUser: build.mutation<
      Schemas['UserWithTemporaryPassword'],
      CreateArgs<Schemas['CreateUserRequest']>
    >({
      query: args => buildCreateRequest('/users', args),
      invalidatesTags: ['users'],
    }),
    updateUser: build.mutation<User, UpdateArgs<Schemas['UpdateUserRequest']>>({
      query: args => buildUpdateRequest('/users', args),
      invalidatesTags: ['users'],
    }),
    resetUserPassword: build.mutation<
      Schemas['UserWithTemporaryPassword'],
      string
    >({
      query: id => ({ url: `/users/${id}/reset-password`, method: 'POST' }),
    }),
    importUsers: build.mutation<
      Schemas['ImportResult'],
      { file: LocalFile; dryRun: boolean }
    >({
      query: ({ file, dryRun }) => ({
        url: '/users/import',
        method: 'POST',
        params: { dryRun },
        file,
      }),
      invalidatesTags: result => (result?.applied ? ['users'] : []),
    }),
  }),
});

export const {
  useListUsersInfiniteQuery,
  useGetUserQuery,
  useCreateUserMutation,
  useUpdateUserMutation,
  useResetUserPasswordMutation,
  useImportUsersMutation,
} = usersApi;
