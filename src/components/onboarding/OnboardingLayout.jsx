import {
  ScrollView,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSafeBottomInset } from '../../hooks/useBottomInset';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useTextSpace } from '../../hooks/useTextSpace';
import { ThemeScope } from '../../theme/ThemeScope';
import { radii, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Wordmark } from '../nav/Wordmark';
import { Text } from '../ui/Text';
import { HarborScene, SKYLINE_HEIGHT_RATIO } from './HarborScene';

/** The text in the scene's sky. It is part of the picture, so the form gets the space at large text sizes. */
function Tagline() {
  const { isNarrow, isShort } = useTextSpace();
  const isCompact = isNarrow || isShort;
  const paddingBottom = useWindowDimensions().width * SKYLINE_HEIGHT_RATIO;
  return (
    <ThemeScope name="dark">
      <View
        style={[
          isCompact ? styles.compactTagline : styles.tagline,
          { paddingBottom },
        ]}
      >
        <Wordmark />
        <Text variant={isCompact ? 'pageTitle' : 'display'} isFixedSize>
          {'Fund the artists\nyou really play.'}
        </Text>
      </View>
    </ThemeScope>
  );
}

/** The harbour scene over a form. The scene collapses while the keyboard is visible. */
export function OnboardingLayout({ children }) {
  const colors = useColors();
  const isKeyboardVisible = useIsKeyboardVisible();
  const paddingTop = useSafeAreaInsets().top + 8;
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
        <View style={[styles.heroTexts, { paddingTop }]}>
          {!isKeyboardVisible && <Tagline />}
        </View>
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
    paddingHorizontal: spacing.page,
    paddingBottom: radii.sheet,
  },
  tagline: { gap: 18, marginTop: 24 },
  compactTagline: { gap: 4, marginBottom: -12 },
  panel: {
    gap: 14,
    paddingTop: 28,
    paddingHorizontal: spacing.page,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
