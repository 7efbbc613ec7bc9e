import Anchor from 'lucide-react-native/icons/anchor';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useMe } from '../../api/me';
import { openScreen } from '../../navigation/actions';
import { openOverlay } from '../../navigation/overlayStore';
import { BAR_MAX_FONT_SCALE, radii, sizes } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Capsule } from './Capsule';
import { Wordmark } from './Wordmark';

// On a narrower screen, the port's name needs the width of its icon.
const MIN_WIDTH_FOR_PORT_ICON = 360;

export function TopBar() {
  const { width } = useWindowDimensions();
  const colors = useColors();
  const { port, displayName, unreadNotificationCount: unreadCount } = useMe();

  return (
    <Capsule style={styles.bar}>
      <Wordmark />
      <View style={styles.spacer} />
      <Touchable
        label={`Your port: ${port.city}. Change port`}
        hitSlop={8}
        onPress={() => openScreen('ChangePort')}
        style={[styles.port, { borderColor: colors.outline }]}
      >
        {width >= MIN_WIDTH_FOR_PORT_ICON && <Icon source={Anchor} size={14} />}
        <Text
          variant="caption"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.portName}
        >
          {port.city}
        </Text>
      </Touchable>
      <IconButton
        icon={Bell}
        label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
        onPress={() => openScreen('Inbox')}
      >
        {unreadCount > 0 && (
          <View
            style={[
              styles.unreadDot,
              { backgroundColor: colors.primary, borderColor: colors.surface },
            ]}
          />
        )}
      </IconButton>
      <Touchable
        label="Profile menu"
        onPress={() => openOverlay('ProfileMenu')}
        style={styles.avatar}
      >
        <Avatar name={displayName} size={34} />
      </Touchable>
    </Capsule>
  );
}

const styles = StyleSheet.create({
  bar: { zIndex: 1, marginVertical: 6, paddingLeft: 20, paddingRight: 3 },
  spacer: { flexGrow: 1, minWidth: 10 },
  port: {
    minHeight: 32,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  portName: { flexShrink: 1 },
  unreadDot: {
    position: 'absolute',
    top: 11,
    right: 12,
    width: 11,
    height: 11,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -6,
  },
});
