import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DatePickerSheet, Icon, Text, Touchable } from '../../components';
import { useFormatters, useToday } from '../../hooks/useOfficeTime';
import { getMonthStart } from '../../services/time/officeTime';
import { sizes, spacing } from '../../themes';
import { getLastBookableDate } from './bookingHorizon';
import type { DateSelectorProps } from './DateStrip';

/** The header button that opens the date picker. It names a month other than the current one, which DateStrip does not. */
export function DateButton(props: DateSelectorProps) {
  const { t } = useTranslation();
  const { formatDatePattern } = useFormatters();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCurrentMonth =
    getMonthStart(props.value, 0) === getMonthStart(today, 0);
  return (
    <>
      <Touchable
        aria-label={t('rooms.pickDate')}
        radius="full"
        style={styles.button}
        onPress={() => setIsPickerOpen(true)}
      >
        {isCurrentMonth ? null : (
          <Text variant="label">{formatDatePattern(props.value, 'MMM')}</Text>
        )}
        <Icon icon={CalendarSearch} size={22} />
      </Touchable>
      {isPickerOpen ? (
        <DatePickerSheet
          label={t('rooms.pickDate')}
          maxDate={getLastBookableDate(today)}
          onClose={() => setIsPickerOpen(false)}
          {...props}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
});
