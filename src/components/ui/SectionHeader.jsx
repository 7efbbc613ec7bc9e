import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SectionHeader({
  title,
  subtitle,
  actionText = 'See all',
  onAction,
}) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="sectionTitle">
          {title}
        </Text>
        {subtitle && (
          <Text variant="overline" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
      </View>
      {onAction && (
        <Touchable
          label={`${actionText}: ${title}`}
          onPress={onAction}
          style={styles.action}
        >
          <Text variant="overline" color="primary">
            {actionText}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 12,
    marginTop: spacing.section,
    marginBottom: 12,
    paddingHorizontal: spacing.page,
  },
  titles: { flex: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: -15,
  },
});
