import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { InlineIcon } from '../ui/InlineIcon';
import { Text } from '../ui/Text';

/** States a condition that the user cannot change here. color tints the icon. */
export function Notice({ icon, title, message, color = 'primary' }) {
  const colors = useColors();
  const frameStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
  };
  return (
    <View accessible role="status" style={[styles.notice, frameStyle]}>
      <InlineIcon source={icon} size={20} color={color} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  texts: { flex: 1, gap: 1 },
});
