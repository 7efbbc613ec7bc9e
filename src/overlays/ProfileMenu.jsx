import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../api/me';
import { getTierStatus } from '../components/settings/getTierStatus';
import { ProfileShortcuts } from '../components/settings/ProfileShortcuts';
import { Avatar } from '../components/ui/Avatar';
import { BottomSheet } from '../components/ui/BottomSheet';
import { MenuItem } from '../components/ui/MenuItem';
import { Text } from '../components/ui/Text';
import { openScreen } from '../navigation/actions';
import { spacing } from '../theme/tokens';
import { formatPortName } from '../utils/format';

function ProfileHeader({ me }) {
  return (
    <View style={styles.header}>
      <Avatar name={me.displayName} size={52} />
      <View style={styles.names}>
        <Text role="heading" variant="sectionTitle" numberOfLines={2}>
          {me.displayName}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {getTierStatus(me).title} · {formatPortName(me.port)}
        </Text>
      </View>
    </View>
  );
}

export function ProfileMenu() {
  const me = useMe();
  return (
    <BottomSheet header={<ProfileHeader me={me} />}>
      <ProfileShortcuts streakDays={me.streakDays} />
      {me.artistId && (
        <MenuItem
          icon={MicVocal}
          title="Artist studio"
          subtitle="Music, shows and earnings, on the web"
          onPress={() =>
            openScreen('WebPage', { path: '/studio', title: 'Artist studio' })
          }
        />
      )}
      {me.role === 'moderator' && (
        <MenuItem
          icon={Shield}
          title="Moderation Queue"
          subtitle="Review what listeners reported"
          onPress={() => openScreen('Moderation')}
        />
      )}
      <MenuItem
        icon={Settings}
        title="Settings"
        subtitle="Your tier, audio, notifications and theme"
        onPress={() => openScreen('Settings')}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginHorizontal: spacing.page,
    marginBottom: 18,
  },
  names: { flex: 1 },
});
