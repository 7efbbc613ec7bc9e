import HardDrive from 'lucide-react-native/icons/hard-drive';
import { removeAllDownloads } from '../../downloads/commands';
import { useDownloadedBytes } from '../../downloads/useDownload';
import { openOverlay } from '../../navigation/overlayStore';
import { formatBytes } from '../../utils/format';
import { Text } from '../ui/Text';
import { SettingsRow } from './SettingsRow';

function confirmRemoval(byteCount) {
  openOverlay('ConfirmDialog', {
    title: 'Remove all downloads?',
    message: `This frees ${formatBytes(
      byteCount,
    )}. Your likes and playlists stay.`,
    confirmText: 'Remove all',
    isDestructive: true,
    onConfirm: removeAllDownloads,
  });
}

export function StorageRow() {
  const byteCount = useDownloadedBytes();
  if (byteCount === 0) {
    return (
      <SettingsRow icon={HardDrive} title="Storage" subtitle="No downloads" />
    );
  }
  return (
    <SettingsRow
      icon={HardDrive}
      title="Storage"
      subtitle={`${formatBytes(byteCount)} of downloads`}
      trailing={
        <Text variant="label" color="primary">
          Clear
        </Text>
      }
      onPress={() => confirmRemoval(byteCount)}
    />
  );
}
