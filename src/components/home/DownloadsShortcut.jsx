import Download from 'lucide-react-native/icons/download';
import { StyleSheet } from 'react-native';
import { useDownloadedTracks } from '../../downloads/useDownload';
import { openTab } from '../../navigation/actions';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import { Icon } from '../ui/Icon';
import { LinkCard } from '../ui/LinkCard';
import { Text } from '../ui/Text';

/** Leads to the only music that plays offline. */
export function DownloadsShortcut() {
  const trackCount = useDownloadedTracks().length;
  return (
    <LinkCard
      leading={<Icon source={Download} color="primary" />}
      onPress={() => openTab('Library', { section: 'downloads' })}
      style={styles.card}
    >
      <Text variant="rowTitle" weight="semibold">
        Your downloads
      </Text>
      <Text variant="caption" color="onSurfaceVariant">
        {trackCount > 0
          ? `${formatCount(trackCount, 'track')} on this phone`
          : 'Only downloaded tracks play offline.'}
      </Text>
    </LinkCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 16, marginHorizontal: spacing.page },
});
