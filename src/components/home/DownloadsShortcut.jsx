import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import { StyleSheet, View } from 'react-native';
import { useDownloadedTracks } from '../../downloads/useDownload';
import { openTab } from '../../navigation/actions';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Leads to the only music that plays offline. */
export function DownloadsShortcut() {
  const trackCount = useDownloadedTracks().length;
  return (
    <Card
      onPress={() => openTab('Library', { section: 'downloads' })}
      style={styles.card}
    >
      <Icon source={Download} color="primary" />
      <View style={styles.texts}>
        <Text variant="rowTitle" weight="semibold">
          Your downloads
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {trackCount > 0
            ? `${formatCount(trackCount, 'track')} on this phone`
            : 'Only downloaded tracks play offline.'}
        </Text>
      </View>
      <Icon source={ChevronRight} size={18} color="onSurfaceVariant" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginTop: 16,
    marginHorizontal: spacing.page,
  },
  texts: { flex: 1, gap: 1 },
});
