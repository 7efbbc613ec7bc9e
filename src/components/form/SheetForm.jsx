import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { BottomSheet } from '../ui/BottomSheet';

/** A sheet whose children are the fields and buttons of a form. */
export function SheetForm({ title, children }) {
  return (
    <BottomSheet title={title}>
      <View style={styles.form}>{children}</View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: 14, paddingHorizontal: spacing.page },
});
