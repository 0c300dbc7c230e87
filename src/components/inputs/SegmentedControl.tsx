import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';
import type { ChoiceProps } from './options';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            radius="full"
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="label"
              color={isSelected ? 'onPrimary' : 'textPrimary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderWidth: spacing.xs,
    borderColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary },
}));
