import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { isDownloadPlayable } from '../../downloads/rules';
import { useDownloadStore } from '../../downloads/stores';
import { useEntitlements } from '../../hooks/useEntitlements';
import { Icon } from '../ui/Icon';

/** Marks the row of a track that plays with no connection. */
export function DownloadMark({ track }) {
  useEntitlements();
  const download = useDownloadStore(state => state.downloads[track.id]);
  return (
    isDownloadPlayable(download) && (
      <View accessible role="img" aria-label="Downloaded">
        <Icon source={CircleCheck} size={16} color="secondary" />
      </View>
    )
  );
}
