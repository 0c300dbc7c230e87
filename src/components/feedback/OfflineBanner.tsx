import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useOfficeTime';
import { selectClockOffsetMs } from '../../redux/clockSlice';
import { selectIsOnline, selectLastSyncMs } from '../../redux/connectionSlice';
import { selectCurrentUser } from '../../redux/sessionSlice';
import { useAppSelector } from '../../redux/typedHooks';
import { createThemedStyles, spacing } from '../../themes';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Flex';
import { Text } from '../text/Text';

export function OfflineBanner() {
  return useAppSelector(selectIsOnline) ? null : <BannerContent />;
}

function BannerContent() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { formatTimestamp } = useFormatters();
  const user = useAppSelector(selectCurrentUser);
  const lastSyncMs = useAppSelector(selectLastSyncMs);
  const offsetMs = useAppSelector(selectClockOffsetMs);
  useAnnouncement(t('common.offline.banner'));
  return (
    <Row
      role="alert"
      aria-live="polite"
      gap="sm"
      style={[styles.banner, { marginTop: top }]}
    >
      <Icon icon={WifiOff} color="onBanner" size={16} />
      <Text variant="caption" weight="medium" color="onBanner">
        {user && lastSyncMs
          ? t('common.offline.bannerWithTime', {
              time: formatTimestamp(lastSyncMs + offsetMs),
            })
          : t('common.offline.banner')}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: colors.banner,
  },
}));
