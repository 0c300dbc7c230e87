import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, SkeletonBlock } from '../../components';
import type { QueryResult } from '../../components/feedback/QueryView';
import { selectIsOnline } from '../../redux/connectionSlice';
import { useAppSelector } from '../../redux/typedHooks';

interface InlineQueryStatusProps {
  query: QueryResult<unknown>;
  skeletonHeight: number;
  errorMessage: string;
  offlineMessage: string;
}

/** The loading, offline or error state of one field whose query has no data. The rest of the form stays usable. */
export function InlineQueryStatus({
  query,
  skeletonHeight,
  errorMessage,
  offlineMessage,
}: InlineQueryStatusProps) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  if (!isOnline) {
    return <Notice icon={WifiOff} tone="warning" message={offlineMessage} />;
  }
  if (query.error && !query.isFetching) {
    return (
      <Notice
        icon={CircleAlert}
        tone="error"
        message={errorMessage}
        onPress={query.refetch}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <SkeletonBlock height={skeletonHeight} />
    </View>
  );
}
