import axios, {
  AxiosError,
  isAxiosError,
  type AxiosRequestConfig,
} from 'axios';
import type { ApiError } from './apiError';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

export type HttpResult =
  { data: unknown; error?: undefined } | { error: ApiError };

/** Sends a request. With `responseType: 'blob'`, the data is a data URL. */
export async function sendRequest(
  config: AxiosRequestConfig,
): Promise<HttpResult> {
  try {
    const { data } = await axios.request<unknown>({
      timeout: REQUEST_TIMEOUT_MS,
      ...config,
    });
    return {
      data: data instanceof Blob ? await readBlob(data, 'readAsDataURL') : data,
    };
  } catch (error) {
    if (!isAxiosError(error)) {
      throw error;
    }
    return { error: await convertAxiosError(error) };
  }
}

async function convertAxiosError({
  code,
  response,
}: AxiosError<Schemas['Problem'] | Blob>): Promise<ApiError> {
  if (!response?.status) {
    return {
      status: 0,
      code: code === AxiosError.ERR_NETWORK ? 'network' : 'timeout',
      fieldErrors: [],
    };
  }
  const { status, headers, data } = response;
  // A proxy in front of the server answers with its own error pages.
  if (!String(headers['content-type']).includes('problem+json')) {
    return {
      status,
      code: status === 413 ? 'payload_too_large' : 'unavailable',
      fieldErrors: [],
    };
  }
  const problem: Schemas['Problem'] =
    data instanceof Blob
      ? JSON.parse(await readBlob(data, 'readAsText'))
      : data;
  return {
    status,
    code: problem.code,
    fieldErrors: problem.errors,
    takenDates: problem.takenDates,
  };
}

function readBlob(
  blob: Blob,
  method: 'readAsDataURL' | 'readAsText',
): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader[method](blob);
  });
}
