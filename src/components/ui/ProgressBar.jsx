import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';

/** A decorative bar. progress runs from 0 to 1; state the value in text beside it. */
export function ProgressBar({ progress, color = 'primary', style }) {
  const colors = useColors();
  const fillStyle = {
    width: `${Math.min(progress, 1) * 100}%`,
    backgroundColor: colors[color] ?? color,
  };
  return (
    <View style={[styles.track, { backgroundColor: colors.divider }, style]}>
      <View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: 3 },
});
