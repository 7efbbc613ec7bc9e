import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/connectionStore';
import { radii, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';

export function OfflineBanner() {
  const colors = useColors();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View
      accessible
      role="alert"
      style={[styles.banner, { backgroundColor: colors.inverseSurface }]}
    >
      <InlineIcon source={CloudOff} size={18} color="inverseOnSurface" />
      <Text
        variant="caption"
        weight="semibold"
        color="inverseOnSurface"
        style={styles.text}
      >
        You're offline. Your plays still count.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.page,
    marginVertical: 6,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.input,
  },
  text: { flex: 1 },
});
