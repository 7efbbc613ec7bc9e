import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Text } from './Text';

export function PageTitle({ title, subtitle, action }) {
  return (
    <View style={styles.container}>
      <View style={styles.texts}>
        <Text role="heading" variant="pageTitle">
          {title}
        </Text>
        {subtitle && <Text color="onSurfaceVariant">{subtitle}</Text>}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.page,
    paddingVertical: 14,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
