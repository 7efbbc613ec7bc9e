import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { StyleSheet, View } from 'react-native';
import { InlineIcon } from '../ui/InlineIcon';
import { Text } from '../ui/Text';

export function CertificationMark() {
  return (
    <View style={styles.mark}>
      <InlineIcon source={BadgeCheck} size={16} color="secondary" />
      <Text variant="label" color="secondary" style={styles.text}>
        Certified human-made
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
