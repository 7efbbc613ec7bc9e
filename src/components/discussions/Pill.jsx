import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Text } from '../ui/Text';

/** A small label that is not a control: a tag or the artist badge. */
export function Pill({ children }) {
  const backgroundColor = useColors().primaryContainer;
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Text variant="caption" weight="semibold" color="primary">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: 9,
    paddingVertical: 1,
    borderRadius: radii.input,
  },
});
