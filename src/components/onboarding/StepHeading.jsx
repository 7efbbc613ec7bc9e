import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';

export function StepHeading({ title, children }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text color="onSurfaceVariant">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: 6 } });
