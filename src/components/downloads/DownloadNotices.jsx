import { format } from 'date-fns/format';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import { StyleSheet, View } from 'react-native';
import { downloadTracks } from '../../downloads/commands';
import { getDeletionTime, WAIT_REASONS } from '../../downloads/rules';
import { useWaitReason } from '../../downloads/useDownload';
import { useSettingsStore } from '../../storage/settingsStore';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { usePaidTierAction } from './usePaidTierAction';

function Notice({ icon, title, message, actionText, onAction }) {
  return (
    <Card color="primaryContainer" style={styles.card}>
      <View style={styles.heading}>
        <Text variant="cardTitle" style={styles.title}>
          {title}
        </Text>
        <Icon source={icon} size={20} color="primary" />
      </View>
      <Text variant="caption" color="onSurfaceVariant">
        {message}
      </Text>
      {onAction && (
        <Button
          variant="surface"
          isCompact
          onPress={onAction}
          style={styles.action}
        >
          {actionText}
        </Button>
      )}
    </Card>
  );
}

/** The most pressing problem that affects several downloads, with its remedy. */
export function DownloadNotices({ downloads }) {
  const paidTierAction = usePaidTierAction();
  const waitReason = useWaitReason();
  const deletionTime = getDeletionTime();
  const failedTracks = downloads
    .filter(({ state }) => state === 'failed' || state === 'missing')
    .map(({ track }) => track);
  const hasQueuedDownload = downloads.some(({ state }) => state === 'queued');

  if (deletionTime !== null) {
    const date = format(deletionTime, 'MMM d');
    return (
      <Notice
        icon={Lock}
        title="Your paid tier has ended"
        message={`Renew by ${date} to unlock your downloads. After that they leave this phone.`}
        {...paidTierAction}
      />
    );
  }
  if (hasQueuedDownload && waitReason === WAIT_REASONS.wifi) {
    return (
      <Notice
        icon={Wifi}
        title="You're on mobile data"
        message="Downloads continue on Wi-Fi."
        actionText="Allow mobile data"
        onAction={() =>
          useSettingsStore.setState({ isDownloadWifiOnly: false })
        }
      />
    );
  }
  return (
    failedTracks.length > 1 && (
      <Notice
        icon={RotateCw}
        title={`${formatCount(failedTracks.length, 'track')} didn't download`}
        message="They won't play offline until they do."
        actionText="Retry all"
        onAction={() => downloadTracks(failedTracks)}
      />
    )
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, marginHorizontal: spacing.page, marginVertical: 8 },
  heading: { flexDirection: 'row', gap: 12 },
  title: { flex: 1 },
  action: { alignSelf: 'flex-start', marginTop: 10 },
});
