import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { radii, sizes } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { FormError } from './FormError';

/** A labelled input with its error below. trailing lies inside its right edge. */
export function TextField({
  label,
  isLabelHidden,
  icon,
  trailing,
  errorMessage,
  style,
  inputStyle,
  ...props
}) {
  const colors = useColors();
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="overline" color="onSurfaceVariant">
          {label}
        </Text>
      )}
      <View>
        <TextInput
          mode="outlined"
          aria-label={label}
          error={Boolean(errorMessage)}
          outlineColor={colors.outline}
          placeholderTextColor={colors.onSurfaceVariant}
          outlineStyle={styles.outline}
          style={[
            styles.input,
            { backgroundColor: colors.surface },
            inputStyle,
          ]}
          contentStyle={[
            icon && styles.afterIcon,
            trailing && styles.beforeTrailing,
          ]}
          {...props}
        />
        {icon && (
          <View style={[styles.adornment, styles.icon]}>
            <Icon source={icon} size={19} color="onSurfaceVariant" />
          </View>
        )}
        {trailing && (
          <View style={[styles.adornment, styles.trailing]}>{trailing}</View>
        )}
      </View>
      <FormError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { fontSize: 16 },
  outline: { borderRadius: radii.input },
  afterIcon: { marginLeft: 30 },
  beforeTrailing: { marginRight: sizes.touchTarget - 16 },
  adornment: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
  },
  icon: { left: 16, pointerEvents: 'none' },
  trailing: { right: 2 },
});
