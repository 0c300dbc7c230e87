import type { Ref } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { Field, type FieldProps } from '../../components/inputs/Field';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  textVariants,
  useTheme,
} from '../../themes';

export const CODE_LENGTH = 8;

interface CodeFieldProps extends FieldProps {
  onChangeText(code: string): void;
  onFilled(): void;
  ref: Ref<OtpInputRef>;
}

/** The input of an emailed code, with a cell per digit. */
export function CodeField({
  onChangeText,
  onFilled,
  ref,
  ...fieldProps
}: CodeFieldProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const borderColor = fieldProps.error ? colors.error : colors.inputBackground;
  return (
    <Field {...fieldProps}>
      <OtpInput
        ref={ref}
        type="numeric"
        numberOfDigits={CODE_LENGTH}
        focusColor={colors.accentText}
        // The library's caret blinks even under reduced motion.
        hideStick
        textInputProps={{
          'aria-label': fieldProps.label,
          keyboardAppearance: colorScheme,
        }}
        textProps={{ maxFontSizeMultiplier: 2 }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: { ...styles.cell, borderColor },
          pinCodeTextStyle: styles.digit,
        }}
        onTextChange={onChangeText}
        onFilled={onFilled}
      />
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  cells: { gap: spacing.xs },
  cell: {
    flex: 1,
    height: sizes.control,
    borderWidth: 2,
    borderRadius: radii.input,
    backgroundColor: colors.inputBackground,
  },
  digit: { ...textVariants.heading, color: colors.textPrimary },
}));
