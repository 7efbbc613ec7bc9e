import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSafeBottomInset } from '../../hooks/useBottomInset';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { ThemeScope } from '../../theme/ThemeScope';
import { radii, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Wordmark } from '../nav/Wordmark';
import { Text } from '../ui/Text';
import { HarborScene } from './HarborScene';

/** The harbour scene over a form. The scene collapses while the keyboard is visible. */
export function OnboardingLayout({ children }) {
  const colors = useColors();
  const isKeyboardVisible = useIsKeyboardVisible();
  const paddingTop = useSafeAreaInsets().top + (isKeyboardVisible ? 8 : 32);
  const paddingBottom = useSafeBottomInset() + spacing.page;

  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <StatusBar barStyle="light-content" />
      <View style={styles.hero}>
        <HarborScene />
        <ThemeScope name="dark">
          <View style={[styles.heroTexts, { paddingTop }]}>
            {!isKeyboardVisible && (
              <>
                <Wordmark />
                <Text variant="display" style={styles.headline}>
                  Fund the artists you really play.
                </Text>
              </>
            )}
          </View>
        </ThemeScope>
      </View>
      <View
        style={[
          styles.panel,
          { backgroundColor: colors.surface, paddingBottom },
        ]}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, marginBottom: -radii.sheet },
  heroTexts: {
    gap: 18,
    paddingHorizontal: spacing.page,
    paddingBottom: radii.sheet,
  },
  headline: { maxWidth: 330, marginBottom: 150 },
  panel: {
    gap: 14,
    paddingTop: 28,
    paddingHorizontal: spacing.page,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
