import { api } from './api';
import type { Schemas, Session } from './types';

export const authApi = api.injectEndpoints({
  endpoints: build => ({
    login: build.mutation<Schemas['LoginResult'], Schemas['LoginRequest']>({
      query: data => ({ url: '/auth/login', method: 'POST', data }),
    }),
    logout: build.mutation<void, void>({
      query: () => ({ url: '/auth/logout', method: 'POST' }),
    }),
    getSession: build.query<Session, void>({
      query: () => ({ url: '/auth/session' }),
    }),
    getAuthOptions: build.query<Schemas['AuthOptions'], void>({
      query: () => ({ url: '/auth/options' }),
      providesTags: ['users'],
    }),
    changePassword: build.mutation<void, Schemas['ChangePasswordRequest']>({
      query: data => ({ url: '/auth/password', method: 'POST', data }),
    }),
    requestPasswordCode: build.mutation<void, Schemas['PasswordCodeRequest']>({
      query: data => ({ url: '/auth/password-code', method: 'POST', data }),
    }),
    resetPassword: build.mutation<void, Schemas['PasswordResetRequest']>({
      query: data => ({ url: '/auth/password-reset', method: 'POST', data }),
    }),
  }),
});

export const {
  useGetAuthOptionsQuery,
  useChangePasswordMutation,
  useRequestPasswordCodeMutation,
  useResetPasswordMutation,
} = authApi;
