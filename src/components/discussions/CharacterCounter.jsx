import { countCharacters, findLengthError } from '../../discussions/textRules';
import { formatCount } from '../../utils/format';
import { Text } from '../ui/Text';

const VISIBLE_FROM_RATIO = 0.9;

/** Appears as cleanedText nears maxLength, and turns into the error past it. */
export function CharacterCounter({ cleanedText, maxLength, style }) {
  const characterCount = countCharacters(cleanedText);
  if (characterCount < maxLength * VISIBLE_FROM_RATIO) {
    return null;
  }
  const error = findLengthError(cleanedText, maxLength);
  return (
    <Text
      role={error ? 'alert' : undefined}
      variant="caption"
      color={error ? 'error' : 'onSurfaceVariant'}
      isTabular
      style={style}
    >
      {error ?? `${formatCount(maxLength - characterCount, 'character')} left`}
    </Text>
  );
}
