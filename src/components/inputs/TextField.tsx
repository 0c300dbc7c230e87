import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  createThemedStyles,
  spacing,
  textVariants,
  useTheme,
} from '../../themes';
import { IconButton } from '../buttons/IconButton';
import { Icon, type IconComponent } from '../icons/Icon';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './useInputStyles';

const literalText = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill hints of each kind of text. Only the user's own credentials are autofilled. */
const INPUT_PRESETS = {
  text: { autoComplete: 'off' },
  name: { autoComplete: 'off', autoCapitalize: 'words', autoCorrect: false },
  phone: { autoComplete: 'off', inputMode: 'tel' },
  email: { ...literalText, autoComplete: 'off', inputMode: 'email' },
  search: { ...literalText, autoComplete: 'off', returnKeyType: 'search' },
  multiline: { autoComplete: 'off', multiline: true },
  username: { ...literalText, autoComplete: 'username', inputMode: 'email' },
  password: { ...literalText, autoComplete: 'current-password' },
  newPassword: { ...literalText, autoComplete: 'new-password' },
} as const satisfies Record<string, TextInputProps>;

export interface TextFieldProps
  extends
    FieldProps,
    Pick<
      TextInputProps,
      | 'autoCapitalize'
      | 'autoCorrect'
      | 'autoFocus'
      | 'inputMode'
      | 'placeholder'
      | 'returnKeyType'
      | 'submitBehavior'
    > {
  value: string;
  onChangeText(text: string): void;
  onBlur?(): void;
  onSubmitEditing?(): void;
  kind?: keyof typeof INPUT_PRESETS;
  icon?: IconComponent;
  /** An IconButton at the end of the input. */
  trailingButton?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField(props: TextFieldProps) {
  const {
    label,
    isLabelHidden,
    isRequired,
    labelAccessory,
    hint,
    error,
    kind = 'text',
    icon,
    trailingButton,
    onBlur,
    ...inputProps
  } = props;
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const isPassword = kind === 'password' || kind === 'newPassword';

  return (
    <Field
      {...{ label, isLabelHidden, isRequired, labelAccessory, hint, error }}
    >
      <View
        style={[
          inputStyles.box,
          styles.box,
          isFocused && inputStyles.focused,
          Boolean(error) && inputStyles.invalid,
        ]}
      >
        {icon ? <Icon icon={icon} color="textSecondary" /> : null}
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.textSecondary}
          secureTextEntry={isPassword && !isPasswordVisible}
          selectionColor={colors.primary}
          style={[styles.input, kind === 'multiline' && styles.multilineInput]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...INPUT_PRESETS[kind]}
          {...inputProps}
        />
        {isPassword ? (
          <IconButton
            icon={isPasswordVisible ? Eye : EyeOff}
            color="textSecondary"
            size={20}
            accessibilityLabel={t(
              isPasswordVisible
                ? 'common.actions.hidePassword'
                : 'common.actions.showPassword',
            )}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        ) : (
          trailingButton
        )}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: { paddingRight: 0 },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.md,
    color: colors.textPrimary,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
  },
  multilineInput: { minHeight: 84, maxHeight: 180, verticalAlign: 'top' },
}));
