import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Text } from './Text';

/** A listener's initial in a circle. */
export function Avatar({ name, size = 32 }) {
  const colors = useColors();
  const [initial = '?'] = Array.from(name);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors.primaryContainer },
      ]}
    >
      <Text
        weight="semibold"
        color="primary"
        isFixedSize
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
});
