import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './useInputStyles';

interface StepperFieldProps extends FieldProps {
  value: number;
  onChange(value: number): void;
  range: { minimum: number; maximum: number };
}

export function StepperField({
  value,
  onChange,
  range,
  ...fieldProps
}: StepperFieldProps) {
  const inputStyles = useInputStyles();
  const { t } = useTranslation();
  const { label, error } = fieldProps;
  return (
    <Field {...fieldProps}>
      <View
        role="group"
        aria-label={label}
        style={[
          inputStyles.box,
          styles.box,
          Boolean(error) && inputStyles.invalid,
        ]}
      >
        <IconButton
          icon={Minus}
          color="accentText"
          accessibilityLabel={t('common.actions.decrease', { label })}
          disabled={value <= range.minimum}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="heading" aria-live="polite">
          {value}
        </Text>
        <IconButton
          icon={Plus}
          color="accentText"
          accessibilityLabel={t('common.actions.increase', { label })}
          disabled={value >= range.maximum}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'space-between', gap: 0, paddingHorizontal: 0 },
});
