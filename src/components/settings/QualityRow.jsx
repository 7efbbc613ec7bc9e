import { openOverlay } from '../../navigation/overlayStore';
import { useSettingsStore } from '../../storage/settingsStore';
import { SettingsRow } from './SettingsRow';

const QUALITY_TEXTS = {
  low: { title: 'Data saver', subtitle: '64 kbps, about 30 MB an hour' },
  normal: { title: 'Normal', subtitle: '128 kbps, about 60 MB an hour' },
  high: { title: 'High', subtitle: '256 kbps, about 115 MB an hour' },
};

/** @param {{ settingName: 'streamQuality' | 'downloadQuality' }} props */
export function QualityRow({ icon, title, settingName }) {
  const selectedQuality = useSettingsStore(settings => settings[settingName]);
  const options = Object.entries(QUALITY_TEXTS).map(([quality, texts]) => ({
    ...texts,
    isSelected: quality === selectedQuality,
    onPress: () => useSettingsStore.setState({ [settingName]: quality }),
  }));
  return (
    <SettingsRow
      icon={icon}
      title={title}
      subtitle={QUALITY_TEXTS[selectedQuality].title}
      onPress={() => openOverlay('OptionSheet', { title, options })}
    />
  );
}
