import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, StyleSheet, View } from 'react-native';
import { sizes } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { InlineIcon } from '../ui/InlineIcon';
import { Text } from '../ui/Text';

const CHEVRON = (
  <InlineIcon source={ChevronRight} size={18} color="onSurfaceVariant" />
);

/** The whole row is one control, so trailing is decoration. */
export function SettingsRow({
  icon,
  title,
  subtitle,
  isDestructive,
  onPress,
  trailing = onPress && CHEVRON,
  ...props
}) {
  const colors = useColors();
  return (
    <Pressable
      role={onPress ? 'button' : undefined}
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        pressed && onPress && { backgroundColor: colors.surfaceVariant },
      ]}
      {...props}
    >
      <InlineIcon
        source={icon}
        size={20}
        color={isDestructive ? 'error' : 'primary'}
      />
      <View style={styles.texts}>
        <Text variant="rowTitle" color={isDestructive ? 'error' : 'onSurface'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.trailing}>
        {trailing}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 1 },
  trailing: { pointerEvents: 'none' },
});
