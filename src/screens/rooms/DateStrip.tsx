import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Text, Touchable } from '../../components';
import { useFormatters, useToday } from '../../hooks/useOfficeTime';
import { addDays, countDaysBetween } from '../../services/time/officeTime';
import { createThemedStyles, spacing } from '../../themes';
import { getLastBookableDate } from './bookingHorizon';
import { useScaledWidth } from './useScaledWidth';

const DAY_WIDTH = 52;
const DAY_GAP = 6;
const VISIBLE_EARLIER_DAY_COUNT = 2;

export interface DateSelectorProps {
  value: string;
  minDate: string;
  onChange(date: string): void;
}

/** A scrolling row of the days from `minDate` to the last bookable date. */
export function DateStrip({ value, minDate, onChange }: DateSelectorProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const listRef = useRef<FlatList<number>>(null);
  const dayWidth = useScaledWidth(DAY_WIDTH);
  const itemLength = dayWidth + DAY_GAP;
  const dayCount =
    countDaysBetween(minDate, getLastBookableDate(useToday())) + 1;
  const dayOffsets = useMemo(
    () => Array.from({ length: dayCount }, (_, index) => index),
    [dayCount],
  );
  const firstVisibleIndex = Math.max(
    0,
    countDaysBetween(minDate, value) - VISIBLE_EARLIER_DAY_COUNT,
  );
  const [initialIndex] = useState(firstVisibleIndex);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: firstVisibleIndex * itemLength });
  }, [firstVisibleIndex, itemLength]);

  return (
    <View role="radiogroup" aria-label={t('rooms.date')} style={styles.strip}>
      <FlatList
        ref={listRef}
        horizontal
        data={dayOffsets}
        keyExtractor={String}
        renderItem={({ item: dayOffset }) => {
          const date = addDays(minDate, dayOffset);
          return (
            <DayButton
              date={date}
              width={dayWidth}
              isSelected={date === value}
              onPress={() => onChange(date)}
            />
          );
        }}
        getItemLayout={(_, index) => ({
          index,
          length: itemLength,
          offset: index * itemLength,
        })}
        initialScrollIndex={initialIndex}
        windowSize={3}
        contentContainerStyle={styles.days}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      />
    </View>
  );
}

interface DayButtonProps {
  date: string;
  width: number;
  isSelected: boolean;
  onPress(): void;
}

function DayButton({ date, width, isSelected, onPress }: DayButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate, formatDatePattern } = useFormatters();
  const isToday = date === useToday();
  const color = isSelected ? 'onPrimary' : 'textPrimary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(date, 'long')}
      style={[styles.day, { width }, isSelected && styles.selected]}
      onPress={onPress}
    >
      <Text
        variant="badge"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {isToday ? t('common.time.today') : formatDatePattern(date, 'ddd')}
      </Text>
      <Text variant="heading" color={color}>
        {formatDatePattern(date, 'D')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: { paddingBottom: spacing.md },
  days: { paddingHorizontal: spacing.lg },
  day: {
    alignItems: 'center',
    marginRight: DAY_GAP,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary },
}));
