import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, IconButton, OptionSheet, Row, Toolbar } from '../../components';

/** The filter value that every room satisfies. */
export const ANY_SEAT_COUNT = 0;

const SEAT_COUNTS = [4, 6, 8, 12, 20];

interface SeatFilterProps {
  minSeatCount: number;
  onChange(minSeatCount: number): void;
}

export function SeatFilterButton({ minSeatCount, onChange }: SeatFilterProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = [
    { value: ANY_SEAT_COUNT, label: t('rooms.filter.any') },
    ...SEAT_COUNTS.map(count => ({
      value: count,
      label: t('rooms.filter.minSeats', { count }),
    })),
  ];
  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        color={minSeatCount === ANY_SEAT_COUNT ? 'textPrimary' : 'accentText'}
        accessibilityLabel={t('rooms.filter.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? (
        <OptionSheet
          label={t('rooms.filter.title')}
          options={options}
          value={minSeatCount}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}

/** Names an active filter, and removes it on a tap. */
export function SeatFilterChip({ minSeatCount, onChange }: SeatFilterProps) {
  const { t } = useTranslation();
  if (minSeatCount === ANY_SEAT_COUNT) {
    return null;
  }
  const filter = t('rooms.filter.minSeats', { count: minSeatCount });
  return (
    <Toolbar>
      <Row>
        <Chip
          label={filter}
          trailingIcon={X}
          accessibilityLabel={t('rooms.filter.remove', { filter })}
          onPress={() => onChange(ANY_SEAT_COUNT)}
        />
      </Row>
    </Toolbar>
  );
}
