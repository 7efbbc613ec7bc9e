import { Platform } from 'react-native';
import { Switch } from 'react-native-paper';
import { applyOpacity } from '../../theme/palettes';
import { useColors } from '../../theme/useColors';
import { SettingsRow } from './SettingsRow';

/** iOS draws a white thumb inside a solid track. Material draws a coloured thumb over a tint. */
function getSwitchColors(colors, isOn) {
  return Platform.select({
    ios: {
      trackColor: { true: colors.primary, false: colors.outline },
      ios_backgroundColor: colors.outline,
    },
    default: {
      thumbColor: isOn ? colors.primary : colors.onSurfaceVariant,
      trackColor: {
        true: applyOpacity(colors.primary, 0.45),
        false: colors.outline,
      },
    },
  });
}

export function SwitchRow({ isOn, onChange, ...props }) {
  const colors = useColors();
  return (
    <SettingsRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<Switch value={isOn} {...getSwitchColors(colors, isOn)} />}
      {...props}
    />
  );
}
