import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Touchable } from './Touchable';

/** color is a key of the theme's colours. With onPress, the card is one button. */
export function Card({ color = 'surface', style, ...props }) {
  const colors = useColors();
  const Container = props.onPress ? Touchable : View;
  const borderColor = color === 'surface' ? colors.divider : colors[color];
  return (
    <Container
      style={[
        styles.card,
        { backgroundColor: colors[color], borderColor },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, borderRadius: radii.card, borderWidth: 1 },
});
