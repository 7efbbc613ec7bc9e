import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useController } from 'react-hook-form';
import { Pressable, StyleSheet, View } from 'react-native';
import { radii, sizes } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { FormError } from './FormError';

/** A single choice among the strings in options, bound to a react-hook-form field. */
export function RadioField({ control, name, rules, label, options }) {
  const colors = useColors();
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <Text variant="label">{label}</Text>
      <View style={styles.options}>
        {options.map(option => {
          const isChecked = option === field.value;
          return (
            <Pressable
              key={option}
              role="radio"
              aria-checked={isChecked}
              onPress={() => field.onChange(option)}
              style={({ pressed }) => [
                styles.option,
                pressed && { backgroundColor: colors.surfaceVariant },
                isChecked && { backgroundColor: colors.primaryContainer },
              ]}
            >
              <Icon
                source={isChecked ? CircleCheck : Circle}
                size={20}
                color={isChecked ? 'primary' : 'onSurfaceVariant'}
              />
              <Text variant="rowTitle" style={styles.text}>
                {option}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <FormError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  options: { marginHorizontal: -10 },
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.input,
  },
  text: { flex: 1 },
});
