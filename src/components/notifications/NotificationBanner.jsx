import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMe } from '../../api/me';
import { markNotificationsRead } from '../../api/notifications';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { openLinkPath } from '../../navigation/links';
import { hideBanner, useBannerStore } from '../../notifications/bannerStore';
import { motion, radii, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { NotificationIcon } from './NotificationIcon';

const DURATION_MS = 7000;
const ENTRY_OFFSET = -160;

function Banner({ notification }) {
  const { id, title, body, linkPath } = notification;
  const { surface, outline } = useColors();
  const { unreadNotificationCount } = useMe();
  const top = useSafeAreaInsets().top + 4;
  const isAppActive = useIsAppActive();
  const offset = useSharedValue(ENTRY_OFFSET);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(() => {
    if (isAppActive) {
      offset.set(withSpring(0, motion.sheetSpring));
      AccessibilityInfo.announceForAccessibility(title);
      const timer = setTimeout(hideBanner, DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isAppActive, offset, title]);

  function openNotification() {
    hideBanner();
    // The request also marks every older notification, which may be unseen.
    if (unreadNotificationCount === 1) {
      markNotificationsRead(id);
    }
    openLinkPath(linkPath);
  }

  return (
    <Animated.View
      style={[
        styles.banner,
        { top, backgroundColor: surface, borderColor: outline },
        animatedStyle,
      ]}
    >
      <Touchable onPress={openNotification} style={styles.content}>
        <NotificationIcon notification={notification} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(body) && (
            <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
              {body}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        icon={X}
        size={18}
        color="onSurfaceVariant"
        label="Dismiss notification"
        onPress={hideBanner}
      />
    </Animated.View>
  );
}

/** Shows the newest notification over the screen for a few seconds. */
export function NotificationBanner() {
  const notification = useBannerStore(state => state.notification);
  return (
    notification && <Banner key={notification.id} notification={notification} />
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.barInset - 4,
    right: spacing.barInset - 4,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.sheet,
    borderWidth: 1,
    boxShadow: '0 10px 30px rgba(25, 21, 17, 0.24)',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingLeft: 12,
  },
  texts: { flex: 1, gap: 1 },
});
