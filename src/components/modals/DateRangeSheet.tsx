import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '../../services/api/types';
import { Button } from '../buttons/Button';
import { DateField } from '../inputs/DateField';
import { Sheet } from './Sheet';

interface DateRangeSheetProps {
  initialRange: DateRange;
  maxDate?: string;
  onApply(range: DateRange): void;
  onClose(): void;
}

/** Asks for a date range. Moving one end past the other moves both. */
export function DateRangeSheet({
  initialRange,
  maxDate,
  onApply,
  onClose,
}: DateRangeSheetProps) {
  const { t } = useTranslation();
  const [{ from, to }, setRange] = useState(initialRange);
  const applyRange = () => {
    onApply({ from, to });
    onClose();
  };
  return (
    <Sheet
      title={t('common.dateRange.title')}
      footer={<Button label={t('common.actions.apply')} onPress={applyRange} />}
      onClose={onClose}
    >
      <DateField
        label={t('common.dateRange.from')}
        value={from}
        maxDate={maxDate}
        onChange={date => setRange({ from: date, to: date > to ? date : to })}
      />
      <DateField
        label={t('common.dateRange.to')}
        value={to}
        maxDate={maxDate}
        onChange={date =>
          setRange({ from: date < from ? date : from, to: date })
        }
      />
    </Sheet>
  );
}
