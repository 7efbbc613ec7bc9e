import AudioLines from 'lucide-react-native/icons/audio-lines';
import Download from 'lucide-react-native/icons/download';
import Wifi from 'lucide-react-native/icons/wifi';
import { useSettingsStore } from '../../storage/settingsStore';
import { QualityRow } from './QualityRow';
import { SettingsGroup } from './SettingsGroup';
import { StorageRow } from './StorageRow';
import { SwitchRow } from './SwitchRow';

export function AudioSettings() {
  const isWifiOnly = useSettingsStore(settings => settings.isDownloadWifiOnly);
  return (
    <SettingsGroup title="Audio and downloads">
      <QualityRow
        icon={AudioLines}
        title="Streaming quality"
        settingName="streamQuality"
      />
      <QualityRow
        icon={Download}
        title="Download quality"
        settingName="downloadQuality"
      />
      <SwitchRow
        icon={Wifi}
        title="Download on Wi-Fi only"
        isOn={isWifiOnly}
        onChange={isDownloadWifiOnly =>
          useSettingsStore.setState({ isDownloadWifiOnly })
        }
      />
      <StorageRow />
    </SettingsGroup>
  );
}
