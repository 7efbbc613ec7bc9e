import { StyleSheet } from 'react-native';
import { radii, sizes } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  size,
  color,
  isFilled,
  isOutlined,
  style,
  children,
  ...props
}) {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      style={[
        styles.button,
        isOutlined && [styles.outlined, { borderColor: colors.outline }],
        style,
      ]}
      {...props}
    >
      <Icon
        source={icon}
        size={size}
        color={props.disabled ? 'onSurfaceDisabled' : color}
        isFilled={isFilled}
      />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outlined: { borderWidth: 1 },
});
