import { Pressable, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Text } from './Text';

/**
 * A full-width row. trailing lies outside the row's button, so that a screen
 * reader can reach a control in it.
 */
export function ListItem({
  leading,
  title,
  titleColor,
  subtitle,
  subtitleColor = 'onSurfaceVariant',
  trailing,
  label,
  ...props
}) {
  const colors = useColors();
  return (
    <View style={[styles.row, trailing && styles.rowWithTrailing]}>
      <Pressable
        role={props.onPress ? 'button' : undefined}
        aria-label={label}
        style={({ pressed }) => [
          styles.content,
          trailing && styles.contentWithTrailing,
          pressed &&
            props.onPress && { backgroundColor: colors.surfaceVariant },
        ]}
        {...props}
      >
        {leading}
        <View style={styles.texts}>
          <Text variant="rowTitle" color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color={subtitleColor} numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
      </Pressable>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  rowWithTrailing: { paddingRight: 10 },
  content: {
    flex: 1,
    minHeight: sizes.touchTarget + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.page,
    paddingVertical: (sizes.row - sizes.rowArtwork) / 2,
  },
  contentWithTrailing: { paddingRight: 4 },
  texts: { flex: 1, gap: 1 },
  trailing: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
