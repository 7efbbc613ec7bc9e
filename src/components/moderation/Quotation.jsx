import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Text } from '../ui/Text';

/** Text that a user wrote, set off by a rule. */
export function Quotation({ children, numberOfLines }) {
  const borderColor = useColors().outline;
  return (
    <View style={[styles.quotation, { borderColor }]}>
      <Text color="onSurfaceVariant" numberOfLines={numberOfLines}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quotation: { paddingLeft: 12, borderLeftWidth: 2 },
});
