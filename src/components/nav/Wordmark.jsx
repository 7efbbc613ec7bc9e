import { StyleSheet } from 'react-native';
import { Text } from '../ui/Text';

export function Wordmark(props) {
  return (
    <Text variant="sectionTitle" isFixedSize style={styles.wordmark} {...props}>
      portside
    </Text>
  );
}

const styles = StyleSheet.create({ wordmark: { letterSpacing: -0.5 } });
