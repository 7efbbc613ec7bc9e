import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTextSpace } from '../../hooks/useTextSpace';
import { openOverlay } from '../../navigation/overlayStore';
import { sizes, spacing } from '../../theme/tokens';
import { formatNumber } from '../../utils/format';
import { createAuthorOptions } from '../moderation/createContentOptions';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { RowNumber } from '../ui/RowNumber';
import { Text } from '../ui/Text';

const MENU_ICON_SIZE = 20;

export function formatMinutes(seconds) {
  return `${formatNumber(Math.ceil(seconds / 60))} min`;
}

/** Another listener's row opens the menu that reports their name or blocks them. */
export function LeaderboardRow({ entry, maxSeconds, isViewer }) {
  const isStacked = useTextSpace().isTextLarge;
  const { userId, displayName, rank, seconds } = entry;
  const name = displayName || 'Listener';
  const title = isViewer ? `${name} (you)` : name;
  const minutes = formatMinutes(seconds);
  const color = isViewer ? 'primary' : 'onSurface';
  const openMenu = () =>
    openOverlay('OptionSheet', {
      title: name,
      options: createAuthorOptions({ id: userId, displayName }),
    });

  return (
    <Pressable
      role={isViewer ? undefined : 'button'}
      onPress={isViewer ? undefined : openMenu}
      aria-label={`No. ${rank}, ${title}, ${minutes}`}
      style={({ pressed }) => [
        styles.row,
        pressed && !isViewer && styles.pressed,
      ]}
    >
      <RowNumber value={rank} color={color} />
      <Avatar name={name} size={40} />
      <View style={styles.body}>
        <View style={!isStacked && styles.texts}>
          <Text
            variant="rowTitle"
            color={color}
            numberOfLines={2}
            style={!isStacked && styles.name}
          >
            {title}
          </Text>
          <Text variant="label" color={color} isTabular>
            {minutes}
          </Text>
        </View>
        <ProgressBar
          progress={seconds / maxSeconds}
          color={isViewer ? 'primary' : 'onSurfaceVariant'}
          style={styles.bar}
        />
      </View>
      <View style={styles.menuIcon}>
        {!isViewer && (
          <Icon
            source={Ellipsis}
            size={MENU_ICON_SIZE}
            color="onSurfaceVariant"
          />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.bar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.page,
    paddingVertical: 6,
  },
  pressed: { opacity: 0.6 },
  body: { flex: 1, gap: 6 },
  texts: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flex: 1 },
  bar: { height: 4 },
  menuIcon: { width: MENU_ICON_SIZE },
});
