import { StyleSheet } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import { radii, sizes } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';

/** Keys of the theme's colours. */
const VARIANTS = {
  filled: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', content: 'primary' },
  surface: { background: 'surface', content: 'onSurface' },
  outlined: { border: 'outline', content: 'onSurface' },
  text: { content: 'onSurfaceVariant' },
  destructive: { background: 'error', content: 'onError' },
  disabled: { background: 'surfaceDisabled', content: 'onSurfaceDisabled' },
};
const COMPACT_HEIGHT = 40;

/**
 * A pill button on Paper's ripple. Unlike Paper's Button, its label wraps, so
 * large text is never cut off. While isPending, it ignores presses.
 */
export function Button({
  children,
  variant = 'filled',
  icon,
  isIconFilled,
  iconColor,
  isCompact,
  isPending,
  disabled,
  label,
  style,
  ...props
}) {
  const colors = useColors();
  const { background, border, content } =
    VARIANTS[disabled ? 'disabled' : variant];

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      hitSlop={isCompact ? (sizes.touchTarget - COMPACT_HEIGHT) / 2 : 0}
      style={[
        styles.button,
        isCompact && styles.compact,
        border && [styles.bordered, { borderColor: colors[border] }],
        { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      <>
        {isPending && <ActivityIndicator size={16} color={colors[content]} />}
        {icon && !isPending && (
          <InlineIcon
            source={icon}
            size={isCompact ? 16 : 18}
            color={iconColor ?? content}
            isFilled={isIconFilled}
          />
        )}
        <Text
          variant={isCompact ? 'label' : 'rowTitle'}
          weight="semibold"
          color={content}
          align="center"
          style={styles.label}
        >
          {children}
        </Text>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 22,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
  compact: { minHeight: COMPACT_HEIGHT, gap: 6, paddingHorizontal: 14 },
  bordered: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
