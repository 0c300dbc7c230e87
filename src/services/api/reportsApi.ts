import { api } from './api';
import { TRANSFER_TIMEOUT_MS } from './baseQuery';
import type { DateRange, Report, VisitFilters } from './types';

export type ExportRequest =
  | { kind: 'visits'; params: VisitFilters }
  | { kind: 'bookings'; params: DateRange };

export const reportsApi = api.injectEndpoints({
  endpoints: build => ({
    getReport: build.query<Report, DateRange>({
      query: params => ({ url: '/reports', params }),
      providesTags: ['visits', 'purposes', 'bookings', 'rooms'],
    }),
    /** Returns the XLSX file as a data URL. */
    downloadExport: build.mutation<
      string,
      ExportRequest & { onProgress(fraction: number): void }
    >({
      query: ({ kind, params, onProgress }) => ({
        url: `/exports/${kind}`,
        params,
        responseType: 'blob',
        timeout: TRANSFER_TIMEOUT_MS,
        onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
      }),
    }),
  }),
});

export const { useGetReportQuery } = reportsApi;
