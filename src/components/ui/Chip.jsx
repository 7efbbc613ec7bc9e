import { StyleSheet, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { radii, typography } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { InlineIcon } from './InlineIcon';

export function Chip({ children, icon, isSelected = false, label, ...props }) {
  const colors = useColors();
  const contentColor = isSelected ? colors.onPrimary : colors.onSurface;
  return (
    <PaperChip
      mode="outlined"
      selected={isSelected}
      showSelectedCheck={false}
      accessibilityLabel={label}
      hitSlop={6}
      icon={
        icon &&
        (() => (
          <View style={styles.icon}>
            <InlineIcon source={icon} size={15} color={contentColor} />
          </View>
        ))
      }
      textStyle={[styles.text, { color: contentColor }]}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : [styles.unselected, { borderColor: colors.outline }],
      ]}
      {...props}
    >
      {children}
    </PaperChip>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: radii.pill },
  unselected: { backgroundColor: 'transparent' },
  icon: { marginLeft: 5, marginRight: -2 },
  text: { ...typography.label, marginVertical: 9 },
});
