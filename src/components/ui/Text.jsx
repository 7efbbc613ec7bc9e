import { Text as NativeText, StyleSheet } from 'react-native';
import { fonts, typography } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

/**
 * variant is a key of typography, weight of fonts, and color of the theme's
 * colours. isFixedSize is only for text that is part of a drawing.
 */
export function Text({
  variant = 'body',
  color = 'onSurface',
  weight,
  align,
  isTabular,
  isFixedSize,
  style,
  ...props
}) {
  const colors = useColors();
  return (
    <NativeText
      allowFontScaling={!isFixedSize}
      testID={isFixedSize ? 'fixed-size-text' : undefined}
      style={[
        typography[variant],
        // An explicit default keeps right-to-left names in line with their rows.
        { color: colors[color], textAlign: align ?? 'left' },
        weight && { fontFamily: fonts[weight] },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
