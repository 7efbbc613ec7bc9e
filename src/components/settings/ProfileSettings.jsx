import Anchor from 'lucide-react-native/icons/anchor';
import User from 'lucide-react-native/icons/user';
import { useMe } from '../../api/me';
import { openScreen } from '../../navigation/actions';
import { openOverlay } from '../../navigation/overlayStore';
import { formatPortName } from '../../utils/format';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function ProfileSettings() {
  const { displayName, port } = useMe();
  return (
    <SettingsGroup title="Profile">
      <SettingsRow
        icon={User}
        title="Display name"
        subtitle={displayName}
        onPress={() => openOverlay('DisplayName')}
      />
      <SettingsRow
        icon={Anchor}
        title="Your port"
        subtitle={formatPortName(port)}
        onPress={() => openScreen('ChangePort')}
      />
    </SettingsGroup>
  );
}
