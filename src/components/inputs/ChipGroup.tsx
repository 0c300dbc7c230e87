import { Chip } from '../buttons/Chip';
import { Row } from '../layout/Flex';
import type { ChoiceProps } from './options';

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  wrap = true,
}: ChoiceProps<Value> & { wrap?: boolean }) {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" wrap={wrap}>
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
