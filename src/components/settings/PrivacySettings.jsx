import Ban from 'lucide-react-native/icons/ban';
import Trophy from 'lucide-react-native/icons/trophy';
import { usePreferences } from '../../api/preferences';
import { openScreen } from '../../navigation/actions';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { SwitchRow } from './SwitchRow';

export function PrivacySettings() {
  const [me, updatePreferences] = usePreferences();
  return (
    <SettingsGroup title="Privacy">
      <SwitchRow
        icon={Trophy}
        title="Appear on leaderboards"
        subtitle="Your name and weekly minutes"
        isOn={me.isOnLeaderboards}
        onChange={isOnLeaderboards => updatePreferences({ isOnLeaderboards })}
      />
      <SettingsRow
        icon={Ban}
        title="Blocked users"
        onPress={() => openScreen('BlockedUsers')}
      />
    </SettingsGroup>
  );
}
