import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components';
import type { RoomFormControl } from './roomSchema';

const PRESET_MINUTES = [15, 30, 45, 60];

interface SlotLengthPresetsProps {
  control: RoomFormControl;
  onSelect(slotMinutes: string): void;
}

export function SlotLengthPresets({
  control,
  onSelect,
}: SlotLengthPresetsProps) {
  const { t } = useTranslation();
  const slotMinutes = useWatch({ control, name: 'slotMinutes' });
  return (
    <SegmentedControl
      label={t('admin.rooms.presets')}
      options={PRESET_MINUTES.map(minutes => ({
        value: String(minutes),
        label: t('common.time.minutes', { minutes }),
      }))}
      value={slotMinutes}
      onChange={onSelect}
    />
  );
}
