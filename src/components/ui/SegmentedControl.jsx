import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** @param {{ options: { value: string, label: string }[] }} props */
export function SegmentedControl({ options, value, onChange, style }) {
  const { colors, dark: isDark } = useTheme();
  // In the dark theme, surface is as dark as the track.
  const selectedColor = isDark ? colors.primaryContainer : colors.surface;
  return (
    <View
      role="tablist"
      style={[styles.track, { backgroundColor: colors.surfaceVariant }, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={4}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: selectedColor },
            ]}
          >
            <Text
              variant="label"
              align="center"
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 4,
    borderRadius: 24,
  },
  segment: {
    flexGrow: 1,
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: radii.pill,
  },
});
