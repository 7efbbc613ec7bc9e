import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';

/** A pressable Card in one row: leading, the text in children, and a chevron. */
export function LinkCard({ leading, children, style, ...props }) {
  return (
    <Card style={[styles.card, style]} {...props}>
      {leading}
      <View style={styles.texts}>{children}</View>
      <Icon source={ChevronRight} size={18} color="onSurfaceVariant" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  texts: { flex: 1, gap: 1 },
});
