import Calendar from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ProgressBar, Sheet, Text } from '../../components';
import { useFormatters, useToday } from '../../hooks/useOfficeTime';
import { useWrite } from '../../hooks/useWrite';
import { usePlatform } from '../../platform/PlatformContext';
import { useAppDispatch } from '../../redux/typedHooks';
import { reportsApi, type ExportRequest } from '../../services/api/reportsApi';
import type { DateRange, VisitFilters } from '../../services/api/types';

const XLSX_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

interface ExportSheetProps {
  filters: VisitFilters;
  /** Also offers the bookings of these dates. */
  bookingRange?: DateRange;
  onClose(): void;
}

export function ExportSheet({
  filters,
  bookingRange,
  onClose,
}: ExportSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sharing } = usePlatform();
  const { formatDateRange } = useFormatters();
  const today = useToday();
  const [progress, setProgress] = useState(0);
  const isCancelledRef = useRef(false);
  const abortDownloadRef = useRef<() => void>(null);

  const { runWrite: runExport, isWriting: isExporting } = useWrite({
    write: async (request: ExportRequest) => {
      setProgress(0);
      // Untracked, so that the file does not stay in the store.
      const download = reportsApi.endpoints.downloadExport.initiate(
        { ...request, onProgress: setProgress },
        { track: false },
      );
      const pendingDownload = dispatch(download);
      abortDownloadRef.current = pendingDownload.abort;
      const dataUrl = await pendingDownload.unwrap();
      await sharing.shareFile({
        name: `foyer-${request.kind}-${today}.xlsx`,
        type: XLSX_TYPE,
        base64: dataUrl.slice(dataUrl.indexOf(',') + 1),
      });
    },
    onSuccess: onClose,
    handleError: () => isCancelledRef.current,
  });

  const cancelExport = () => {
    isCancelledRef.current = true;
    abortDownloadRef.current?.();
    onClose();
  };

  const exportButtons = (
    <>
      <Button
        icon={ClipboardList}
        label={t('reports.export.visits')}
        requiresConnection
        onPress={() => runExport({ kind: 'visits', params: filters })}
      />
      {bookingRange ? (
        <Button
          variant="secondary"
          icon={Calendar}
          label={t('reports.export.bookings')}
          requiresConnection
          onPress={() => runExport({ kind: 'bookings', params: bookingRange })}
        />
      ) : null}
    </>
  );

  return (
    <Sheet
      title={t('reports.export.title')}
      message={
        bookingRange
          ? t('reports.export.rangeMessage', {
              range: formatDateRange(bookingRange),
            })
          : t('reports.export.filterMessage')
      }
      footer={
        isExporting ? (
          <Button
            variant="secondary"
            label={t('common.actions.cancel')}
            onPress={cancelExport}
          />
        ) : (
          exportButtons
        )
      }
      onClose={cancelExport}
    >
      {isExporting ? (
        <Column gap="sm">
          <Text variant="label" aria-live="polite">
            {progress > 0
              ? t('reports.export.downloading', {
                  percent: Math.round(progress * 100),
                })
              : t('reports.export.preparing')}
          </Text>
          <ProgressBar fraction={progress} />
        </Column>
      ) : null}
    </Sheet>
  );
}
