import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Text } from './Text';

/** The small heading over a group of rows. */
export function GroupHeading({ children }) {
  return (
    <Text
      role="heading"
      variant="overline"
      color="onSurfaceVariant"
      style={styles.heading}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 20, marginBottom: 8, marginHorizontal: spacing.page },
});
