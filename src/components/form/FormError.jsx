import { Text } from '../ui/Text';

export function FormError({ message }) {
  return (
    Boolean(message) && (
      <Text role="alert" aria-live="polite" variant="caption" color="error">
        {message}
      </Text>
    )
  );
}
