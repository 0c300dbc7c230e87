import type { ProxyOptions } from 'vite';

export const API_PATH_PREFIX = '/api';

/** Returns the Vite proxy that serves the API on the preview's origin. */
export function createApiProxy(apiUrl: string): Record<string, ProxyOptions> {
  return {
    [`${API_PATH_PREFIX}/`]: {
      target: apiUrl,
      rewrite: path => path.slice(API_PATH_PREFIX.length),
    },
  };
}
