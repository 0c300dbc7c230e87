import type { LocalFile } from '../../platform/types';
import { api } from './api';
import { TRANSFER_TIMEOUT_MS } from './baseQuery';
import type { Schemas } from './types';

const filesApi = api.injectEndpoints({
  endpoints: build => ({
    uploadFile: build.mutation<Schemas['UploadedFile'], LocalFile>({
      query: file => ({ url: '/files', method: 'POST', file }),
    }),
    /** Returns a data URL. `Image` would keep a remote URL in a disk cache that outlasts sign-out. */
    getImage: build.query<string, string>({
      query: path => ({
        url: `/files/${path}`,
        responseType: 'blob',
        timeout: TRANSFER_TIMEOUT_MS,
      }),
      // An image never changes, so only a failed download is repeated on reconnection.
      providesTags: image => (image ? [] : ['visits']),
    }),
  }),
});

export const { useUploadFileMutation, useGetImageQuery } = filesApi;
