import Globe from 'lucide-react-native/icons/globe';
import moment from 'moment-timezone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useOfficeTime';
import { usePlatform } from '../../platform/PlatformContext';
import { selectTimeZone } from '../../redux/clockSlice';
import { useAppSelector } from '../../redux/typedHooks';
import { spacing } from '../../themes';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Flex';
import { Text } from '../text/Text';

/** Names the office's time zone when the phone's clock shows another time. */
export function TimeZoneNote() {
  const { t } = useTranslation();
  const { timestampMs } = useNow();
  const officeZone = useAppSelector(selectTimeZone);
  const phoneZone = usePlatform().locale.getTimeZone();
  const getUtcOffset = (zone: string) =>
    moment.tz.zone(zone)?.utcOffset(timestampMs);
  if (getUtcOffset(phoneZone) === getUtcOffset(officeZone)) {
    return null;
  }
  return (
    <Row gap="xs" style={styles.note}>
      <Icon icon={Globe} color="textSecondary" size={14} />
      <Text variant="caption" color="textSecondary">
        {t('common.time.officeZone', { zone: officeZone.replace(/_/g, ' ') })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
