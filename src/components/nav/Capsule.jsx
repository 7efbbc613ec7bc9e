import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

/** The floating frame of the top bar, the mini player and the tab bar. */
export function Capsule({ style, ...props }) {
  const { surface, divider } = useColors();
  return (
    <View
      testID="capsule"
      style={[
        styles.capsule,
        { backgroundColor: surface, borderColor: divider },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  capsule: {
    minHeight: sizes.bar,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.barInset,
    borderRadius: radii.pill,
    borderWidth: 1,
    boxShadow: '0 4px 16px rgba(25, 21, 17, 0.08)',
  },
});
