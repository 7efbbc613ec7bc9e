import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Extends the action's one line to a touch target, without moving it.
const ACTION_PADDING = 17;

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
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: 12,
    rowGap: 6,
    marginTop: spacing.section,
    marginBottom: 12,
    paddingHorizontal: spacing.page,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  action: {
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    paddingVertical: ACTION_PADDING,
    marginVertical: -ACTION_PADDING,
  },
});
