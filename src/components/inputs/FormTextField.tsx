import {
  useController,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> {
  form: UseFormReturn<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  /** The field that the keyboard's Next key focuses. */
  nextName?: FieldPath<Input>;
}

/** A TextField bound to a form. A keystroke re-renders only this field. */
export function FormTextField<Input extends FieldValues, Output>({
  form,
  name,
  nextName,
  ...props
}: FormTextFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const nextKeyProps: Partial<TextFieldProps> = nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      }
    : {};
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...nextKeyProps}
      {...props}
    />
  );
}
