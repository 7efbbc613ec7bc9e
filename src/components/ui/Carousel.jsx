import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';

/** A short horizontal list that starts at the page margin. */
export function Carousel(props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: spacing.page },
});
