import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useSettingsStore } from '../../storage/settingsStore';
import { palettes } from '../../theme/palettes';
import { radii, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { GroupHeading } from '../ui/GroupHeading';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The palettes of the left and right half of each swatch. One palette fills both. */
const THEME_OPTIONS = {
  system: { label: 'System', halves: [palettes.light, palettes.dark] },
  light: { label: 'Light', halves: [palettes.light] },
  dark: { label: 'Dark', halves: [palettes.dark] },
  rose: { label: 'Rose', halves: [palettes.rose] },
};

const TEXT_LINE = { x: 41, height: 5, rx: 2.5 };
const CARD = { y: 45, width: 22, height: 17, rx: 5 };

/** A miniature screen. */
function Swatch({ halves: [left, right = left] }) {
  return (
    <Svg viewBox="0 0 72 72" width="100%" height="100%">
      <Rect width={72} height={72} fill={left.background} />
      <Rect x={36} width={36} height={72} fill={right.background} />
      <Circle cx={20} cy={22} r={10} fill={left.primary} />
      <Rect {...TEXT_LINE} y={15} width={22} fill={right.onSurface} />
      <Rect {...TEXT_LINE} y={24} width={14} fill={right.secondary} />
      <Rect {...CARD} x={9} fill={left.primaryContainer} />
      <Rect {...CARD} x={41} fill={right.secondaryContainer} />
    </Svg>
  );
}

export function ThemePicker() {
  const colors = useColors();
  const selectedName = useSettingsStore(settings => settings.themeName);

  return (
    <View>
      <GroupHeading>Theme</GroupHeading>
      <View role="radiogroup" aria-label="Theme" style={styles.options}>
        {Object.entries(THEME_OPTIONS).map(([themeName, { label, halves }]) => {
          const isSelected = themeName === selectedName;
          const borderColor = isSelected ? colors.primary : colors.divider;
          return (
            <Touchable
              key={themeName}
              role="radio"
              aria-checked={isSelected}
              onPress={() => useSettingsStore.setState({ themeName })}
              style={styles.option}
            >
              <View aria-hidden style={[styles.ring, { borderColor }]}>
                <View style={styles.swatch}>
                  <Swatch halves={halves} />
                </View>
              </View>
              <Text
                variant="caption"
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'primary' : 'onSurfaceVariant'}
                align="center"
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 12,
    marginHorizontal: spacing.page,
  },
  option: { minWidth: '23%', alignItems: 'center', gap: 6 },
  ring: { padding: 2, borderRadius: radii.card, borderWidth: 2 },
  swatch: {
    width: 54,
    height: 54,
    borderRadius: radii.input,
    overflow: 'hidden',
  },
});
