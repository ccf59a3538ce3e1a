import { useController } from 'react-hook-form';
import TextField from './TextField.js';

/**
 * A TextField bound to the react-hook-form field `name`.
 * `getErrorText(fieldError)` returns the translated sentence for a validation error.
 */
export default function FormTextField({ control, name, getErrorText, ...textFieldProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error && getErrorText(fieldState.error)}
      {...textFieldProps}
    />
  );
}
