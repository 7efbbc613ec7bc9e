import { usePreferences } from '../../api/preferences';
import { NOTIFICATION_KINDS } from '../../notifications/notificationKinds';
import { SettingsGroup } from './SettingsGroup';
import { SwitchRow } from './SwitchRow';

export function NotificationSettings() {
  const [{ mutedNotificationKinds }, updatePreferences] = usePreferences();

  function setKindEnabled(kind, isEnabled) {
    const otherKinds = mutedNotificationKinds.filter(other => other !== kind);
    updatePreferences({
      mutedNotificationKinds: isEnabled ? otherKinds : [...otherKinds, kind],
    });
  }

  return (
    <SettingsGroup
      title="Notifications"
      footnote="They arrive in your inbox, and on screen while Portside is open. We also email show changes and moderation decisions."
    >
      {Object.entries(NOTIFICATION_KINDS)
        .filter(([, { setting }]) => setting)
        .map(([kind, { icon, setting }]) => (
          <SwitchRow
            key={kind}
            icon={icon}
            {...setting}
            isOn={!mutedNotificationKinds.includes(kind)}
            onChange={isEnabled => setKindEnabled(kind, isEnabled)}
          />
        ))}
    </SettingsGroup>
  );
}
