import Calendar from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  DateRangeSheet,
  OptionSheet,
  Row,
  SegmentedControl,
  Toolbar,
  type IconComponent,
} from '../../components';
import { useFormatters, useToday } from '../../hooks/useOfficeTime';
import { OTHER_PURPOSE, type VisitFilters } from '../../services/api/types';
import { useListPurposesQuery } from '../../services/api/visitSettingsApi';
import { addDays } from '../../services/time/officeTime';

const SEGMENTS = ['inside', 'today', 'all'] as const;
const INITIAL_RANGE_DAYS = 7;

interface FilterProps {
  filters: VisitFilters;
  onChange(filters: VisitFilters): void;
}

export function VisitFilterBar({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();
  // Missed clock-outs are a subset of Inside, so they appear as a chip under that segment.
  const isMissedOnly = filters.filter === 'missed';
  return (
    <Toolbar>
      <SegmentedControl
        label={t('visits.filters.label')}
        options={SEGMENTS.map(value => ({
          value,
          label: t(`visits.filters.${value}`),
        }))}
        value={isMissedOnly ? 'inside' : filters.filter}
        onChange={filter => onChange({ ...filters, filter })}
      />
      <Row gap="sm" wrap>
        <PurposeFilter filters={filters} onChange={onChange} />
        <DateRangeFilter filters={filters} onChange={onChange} />
        {isMissedOnly ? (
          <RemovableChip
            icon={ClockAlert}
            label={t('visits.filters.missed')}
            onRemove={() => onChange({ ...filters, filter: 'inside' })}
          />
        ) : null}
      </Row>
    </Toolbar>
  );
}

function PurposeFilter({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Deactivated purposes are offered too, because earlier visits have them.
  const purposes = useListPurposesQuery().data?.items ?? [];
  const options = [
    { value: '', label: t('visits.filters.anyPurpose') },
    ...purposes.map(({ label }) => ({ value: label, label })),
    { value: OTHER_PURPOSE, label: t('common.otherPurpose') },
  ];
  const value = filters.purpose ?? '';
  const valueText =
    options.find(option => option.value === value)?.label ?? value;
  return (
    <>
      <Chip
        label={valueText}
        accessibilityLabel={`${t('visits.filters.purpose')}: ${valueText}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? (
        <OptionSheet
          label={t('visits.filters.purpose')}
          options={options}
          value={value}
          onChange={purpose =>
            onChange({ ...filters, purpose: purpose || undefined })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}

function DateRangeFilter({
  filters: { from, to, ...otherFilters },
  onChange,
}: FilterProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {from && to ? (
        <RemovableChip
          icon={Calendar}
          label={formatDateRange({ from, to })}
          onRemove={() => onChange(otherFilters)}
        />
      ) : (
        <Chip
          icon={Calendar}
          label={t('visits.filters.anyDate')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen ? (
        <DateRangeSheet
          initialRange={{
            from: addDays(today, 1 - INITIAL_RANGE_DAYS),
            to: today,
          }}
          maxDate={today}
          onApply={range => onChange({ ...otherFilters, ...range })}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}

interface RemovableChipProps {
  icon: IconComponent;
  label: string;
  onRemove(): void;
}

function RemovableChip({ icon, label, onRemove }: RemovableChipProps) {
  const { t } = useTranslation();
  return (
    <Chip
      icon={icon}
      label={label}
      accessibilityLabel={t('visits.filters.remove', { filter: label })}
      trailingIcon={X}
      onPress={onRemove}
    />
  );
}
