import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../ui/Text';

export function FormError({ message }) {
  useAnnouncement(message);

  return (
    Boolean(message) && (
      <Text
        role="alert"
        accessibilityLiveRegion="polite"
        variant="caption"
        color="error"
      >
        {message}
      </Text>
    )
  );
}
