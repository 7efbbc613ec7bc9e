import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Wordmark } from '../components/nav/Wordmark';
import { PortPicker } from '../components/ports/PortPicker';
import { OfflineBanner } from '../components/ui/OfflineBanner';
import { spacing } from '../theme/tokens';

export function PortSetupScreen() {
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={[styles.screen, { paddingTop }]}>
      <View style={styles.header}>
        <Wordmark />
      </View>
      <OfflineBanner />
      <PortPicker
        title="Choose your port"
        subtitle="Your port is your home scene. Its artists, shows and talk come first."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingHorizontal: spacing.page, paddingTop: 20, paddingBottom: 4 },
});
