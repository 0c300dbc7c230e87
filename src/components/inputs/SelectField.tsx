import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Keyboard } from 'react-native';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconComponent } from '../icons/Icon';
import { Column } from '../layout/Flex';
import { Text } from '../text/Text';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './useInputStyles';

interface SelectFieldProps extends FieldProps {
  /** The text of the current choice. */
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconComponent;
  /** Highlights the field while its inline picker is open. */
  isExpanded?: boolean;
  onPress(): void;
}

/** An input that opens a picker. */
export function SelectField({
  valueText,
  placeholder,
  icon,
  isExpanded,
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  const styles = useInputStyles();
  const text = valueText ?? placeholder ?? '';
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        aria-expanded={isExpanded}
        radius="input"
        style={[
          styles.box,
          isExpanded && styles.focused,
          Boolean(fieldProps.error) && styles.invalid,
        ]}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        {icon ? <Icon icon={icon} color="textSecondary" /> : null}
        <Column fill>
          <Text
            color={valueText ? 'textPrimary' : 'textSecondary'}
            numberOfLines={1}
          >
            {text}
          </Text>
        </Column>
        <Icon icon={ChevronDown} color="textSecondary" size={18} />
      </Touchable>
    </Field>
  );
}
