import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../ui/IconButton';
import { OfflineBanner } from '../ui/OfflineBanner';
import { Text } from '../ui/Text';

/** The frame of a pushed screen. backdrop is drawn behind the header and the content. */
export function DetailScreen({ title, actions, backdrop, children }) {
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={[styles.screen, { paddingTop }]}>
      {backdrop}
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          size={26}
          label="Back"
          onPress={() => navigation.goBack()}
        />
        <Text
          role={title ? 'heading' : undefined}
          variant="overline"
          color="onSurfaceVariant"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      <OfflineBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
  },
  title: { flex: 1 },
});
