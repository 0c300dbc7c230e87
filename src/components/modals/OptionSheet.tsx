import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import type { ChoiceProps } from '../inputs/options';
import { SelectionMark } from '../list-items/SelectionMark';
import { Text } from '../text/Text';
import { Sheet } from './Sheet';

/** A sheet with a short list of options. Choosing one closes it. */
export function OptionSheet<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose(): void }) {
  return (
    <Sheet title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        {options.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            style={styles.option}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          >
            <Text variant="button" weight="regular">
              {option.label}
            </Text>
            <SelectionMark isSelected={option.value === value} />
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
});
