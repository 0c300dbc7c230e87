import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatApiError } from '../../i18n/errorMessages';
import { selectIsOnline } from '../../redux/connectionSlice';
import { useAppSelector } from '../../redux/typedHooks';
import { toApiError } from '../../services/api/apiError';
import { ScrollContent } from '../layout/ScrollContent';
import { EmptyState } from './EmptyState';
import { Skeleton, SkeletonRows } from './Skeleton';
import { useToast } from './ToastProvider';

/** The part of an RTK Query hook's result that selects what to show. */
export interface QueryResult<Data> {
  data?: Data;
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

export interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  /** SkeletonBlocks in the content's shape. The default is a list of cards. */
  skeleton?: ReactNode;
  /** Shows the previous argument's data while the next loads, as a search should. */
  keepsPreviousData?: boolean;
  children(data: Data): ReactNode;
}

/** Shows a query's data if it has any, and otherwise its loading, offline or error state. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows />,
  keepsPreviousData,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const data =
    keepsPreviousData && query.isFetching ? query.data : query.currentData;

  if (data !== undefined) {
    return (
      <>
        {children(data)}
        {query.error && isOnline ? <RefetchErrorToast query={query} /> : null}
      </>
    );
  }
  if (isOnline && (query.isFetching || !query.error)) {
    return <Skeleton>{skeleton}</Skeleton>;
  }
  return (
    <ScrollContent>
      {isOnline ? (
        <EmptyState
          icon={CircleAlert}
          tone="error"
          message={formatApiError(toApiError(query.error))}
          action={{ label: t('common.actions.retry'), onPress: query.refetch }}
        />
      ) : (
        <EmptyState
          icon={WifiOff}
          tone="warning"
          message={t('common.offline.notLoaded')}
        />
      )}
    </ScrollContent>
  );
}

/** Reports a failed refetch once, on the focused screen. A network failure gets the offline banner instead. */
function RefetchErrorToast({
  query: { error, refetch },
}: {
  query: QueryResult<unknown>;
}) {
  const showToast = useToast();
  const apiError = toApiError(error);
  const message =
    useIsFocused() && apiError.code !== 'network'
      ? formatApiError(apiError)
      : null;
  useEffect(() => {
    return message
      ? showToast({
          kind: 'error',
          message,
          onRetry: refetch,
          isLowPriority: true,
        })
      : undefined;
  }, [message, refetch, showToast]);
  return null;
}
