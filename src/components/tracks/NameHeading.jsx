import { useTextSpace } from '../../hooks/useTextSpace';
import { Text } from '../ui/Text';

const LONG_NAME_LENGTH = 24;

/** The heading of an artist, an album or a playlist. A long name is smaller, so that its words fit a line. */
export function NameHeading({ name }) {
  const { isTextLarge } = useTextSpace();
  const [shortVariant, longVariant] = isTextLarge
    ? ['headline', 'cardTitle']
    : ['pageTitle', 'headline'];
  return (
    <Text
      role="heading"
      variant={name.length > LONG_NAME_LENGTH ? longVariant : shortVariant}
    >
      {name}
    </Text>
  );
}
