import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';

/** The size of a library list, with its controls opposite. */
export function ListSummary({ title, caption, children }) {
  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {caption}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.page,
    paddingVertical: 8,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
