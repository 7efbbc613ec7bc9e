import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** A TextField bound to a react-hook-form field. */
export function FormField({ control, name, rules, ...props }) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}
