import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { AxiosRequestConfig } from 'axios';
import type { LocalFile, Platform } from '../../platform/types';
import {
  recordSync,
  reportConnectionFailure,
} from '../../redux/connectionSlice';
import {
  endSession,
  reportAccessDenied,
  selectToken,
  type SessionState,
} from '../../redux/sessionSlice';
import type { ApiError } from './apiError';
import { sendRequest } from './httpClient';

/** The timeout of uploads and downloads. */
export const TRANSFER_TIMEOUT_MS = 120_000;

// No response, or a proxy's answer for a server that it cannot reach.
const CONNECTION_FAILURE_STATUSES = [0, 502, 503, 504];

export interface ApiRequest extends AxiosRequestConfig {
  /** Sent as the multipart field "file". */
  file?: LocalFile;
}

/** Sends every API request, and applies what its outcome says about the session and the connection. */
export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { file, ...request },
  { dispatch, extra, getState, signal },
) => {
  // RTK Query types both as unknown; createAppStore supplies them.
  const platform = extra as Platform;
  const getToken = () => selectToken(getState() as { session: SessionState });

  const token = getToken();
  const config = file
    ? { ...request, ...(await buildUpload(platform, file)) }
    : request;
  const result = await sendRequest({
    ...config,
    signal,
    baseURL: platform.config.apiBaseUrl,
    headers: {
      ...config.headers,
      Authorization: token ? `Bearer ${token}` : undefined,
    },
  });

  // A response to an earlier session says nothing about the current one.
  if (token !== getToken() || signal.aborted) {
    return result;
  }
  if (!result.error) {
    dispatch(recordSync());
  } else if (result.error.code === 'unauthenticated' && token) {
    dispatch(endSession({ isExpired: true }));
  } else if (result.error.status === 403) {
    dispatch(reportAccessDenied());
  } else if (CONNECTION_FAILURE_STATUSES.includes(result.error.status)) {
    dispatch(reportConnectionFailure());
  }
  return result;
};

async function buildUpload(
  platform: Platform,
  file: LocalFile,
): Promise<AxiosRequestConfig> {
  const form = new FormData();
  await platform.files.appendToForm(form, 'file', file);
  return {
    data: form,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
  };
}
