import { StyleSheet, TextInput, View } from 'react-native';
import { radii } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Text } from '../ui/Text';

export const CODE_LENGTH = 6;

/** Draws one box for each digit under a single input, so that paste and autofill work. */
export function CodeField({ value, onChange, hasError }) {
  const colors = useColors();

  function getBorderColor(index) {
    if (index === value.length) {
      return colors.primary;
    }
    return hasError ? colors.error : colors.outline;
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, { borderColor: getBorderColor(index) }]}
          >
            <Text variant="headline" isTabular>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label="Six-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        value={value}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1.5,
  },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: {
    ...StyleSheet.absoluteFillObject,
    color: 'transparent',
    opacity: 0.02,
  },
});
