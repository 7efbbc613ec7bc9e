import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useMe } from '../../api/me';
import { openScreen } from '../../navigation/actions';
import { openOverlay } from '../../navigation/overlayStore';
import { signOut } from '../../session/authentication';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

function confirmSignOut() {
  openOverlay('ConfirmDialog', {
    title: 'Sign out?',
    message:
      'Your downloads, queue and drafts are removed from this phone. Your likes and playlists stay in your account.',
    confirmText: 'Sign out',
    onConfirm: signOut,
  });
}

export function AccountSettings() {
  const { email } = useMe();
  return (
    <SettingsGroup title="Account">
      <SettingsRow
        icon={LogOut}
        title="Sign out"
        subtitle={email}
        trailing={null}
        onPress={confirmSignOut}
      />
      <SettingsRow
        icon={Trash}
        title="Delete account"
        isDestructive
        onPress={() => openScreen('DeleteAccount')}
      />
    </SettingsGroup>
  );
}
