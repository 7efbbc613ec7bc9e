import { StyleSheet } from 'react-native';
import { useMe } from '../../api/me';
import { useTextSpace } from '../../hooks/useTextSpace';
import { spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';

function getSalutation(hour) {
  if (hour >= 5 && hour < 12) {
    return 'Good morning';
  }
  return hour >= 12 && hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function Greeting() {
  const { displayName } = useMe();
  const { isTextLarge } = useTextSpace();
  return (
    <Text
      variant={isTextLarge ? 'cardTitle' : 'headline'}
      numberOfLines={3}
      style={styles.greeting}
    >
      {getSalutation(new Date().getHours())}, {displayName}.
    </Text>
  );
}

const styles = StyleSheet.create({
  greeting: { marginTop: 16, paddingHorizontal: spacing.page },
});
