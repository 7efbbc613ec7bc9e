import { refreshMe } from '../api/me';
import { DetailScreen } from '../components/nav/DetailScreen';
import { AboutSettings } from '../components/settings/AboutSettings';
import { AccountSettings } from '../components/settings/AccountSettings';
import { AudioSettings } from '../components/settings/AudioSettings';
import { NotificationSettings } from '../components/settings/NotificationSettings';
import { PrivacySettings } from '../components/settings/PrivacySettings';
import { ProfileSettings } from '../components/settings/ProfileSettings';
import { ThemePicker } from '../components/settings/ThemePicker';
import { TierCard } from '../components/settings/TierCard';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';

export function SettingsScreen() {
  return (
    <DetailScreen title="Settings">
      <ScreenScrollView onRefresh={refreshMe}>
        <TierCard />
        <ProfileSettings />
        <ThemePicker />
        <AudioSettings />
        <NotificationSettings />
        <PrivacySettings />
        <AboutSettings />
        <AccountSettings />
      </ScreenScrollView>
    </DetailScreen>
  );
}
