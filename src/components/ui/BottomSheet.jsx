import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSafeBottomInset } from '../../hooks/useBottomInset';
import { useOverlay } from '../../hooks/useOverlay';
import { useSlideTransition } from '../../hooks/useSlideTransition';
import { radii, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Text } from './Text';

/**
 * The frame of a sheet overlay. Dragging the handle or header closes it.
 * With isFullHeight, children fill the sheet down to the screen's edge, and do
 * their own scrolling.
 */
export function BottomSheet({ title, header, isFullHeight, children }) {
  const colors = useColors();
  const { close } = useOverlay();
  const { dragGesture, panelStyle, backdropStyle, handleLayout } =
    useSlideTransition();
  const paddingTop = useSafeAreaInsets().top + 12;
  const paddingBottom = useSafeBottomInset() + 12;

  return (
    <View style={[styles.container, { paddingTop }]}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={close}
          style={[styles.fill, { backgroundColor: colors.backdrop }]}
        />
      </Animated.View>
      <Animated.View
        onLayout={handleLayout}
        style={[
          styles.sheet,
          isFullHeight && styles.fill,
          { backgroundColor: colors.surface },
          panelStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View
              style={[styles.handle, { backgroundColor: colors.outline }]}
            />
            {title && (
              <Text role="heading" variant="sectionTitle" style={styles.title}>
                {title}
              </Text>
            )}
            {header}
          </View>
        </GestureDetector>
        {isFullHeight ? (
          children
        ) : (
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom }}
          >
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: 14,
    borderRadius: 2,
  },
  title: { paddingHorizontal: spacing.page, paddingBottom: 10 },
});
