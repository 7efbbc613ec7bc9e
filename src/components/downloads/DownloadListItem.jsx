import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { downloadTracks, removeDownloads } from '../../downloads/commands';
import { getLockRestriction } from '../../downloads/getLockRestriction';
import { useTransferStore } from '../../downloads/stores';
import { useWaitReason } from '../../downloads/useDownload';
import { useTextSpace } from '../../hooks/useTextSpace';
import { openOverlay } from '../../navigation/overlayStore';
import { formatBytes, joinDetails } from '../../utils/format';
import { TrackListItem } from '../tracks/TrackListItem';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ProgressRing } from '../ui/ProgressRing';
import { Touchable } from '../ui/Touchable';

function DoneItem({ download, onPlay }) {
  const { track, bytes } = download;
  const restriction = getLockRestriction(download);
  return (
    <TrackListItem
      track={track}
      restriction={restriction}
      subtitle={joinDetails(track.artist.name, formatBytes(bytes))}
      onPlay={onPlay}
      trailing={
        <IconButton
          icon={restriction ? Lock : CircleCheck}
          size={20}
          color={restriction ? 'onSurfaceVariant' : 'secondary'}
          label={`More for ${track.title}`}
          onPress={() => openOverlay('TrackMenu', { track })}
        />
      }
    />
  );
}

/** A row whose track has no file. Pressing it opens the track menu. */
function IncompleteItem({ track, ...props }) {
  return (
    <TrackListItem
      track={track}
      restriction={null}
      onPlay={() => openOverlay('TrackMenu', { track })}
      {...props}
    />
  );
}

function QueuedItem({ download: { track } }) {
  const waitReason = useWaitReason();
  const progress = useTransferStore(state => state.progressByTrackId[track.id]);
  const progressText =
    progress === undefined
      ? 'Queued'
      : `Downloading · ${Math.round(progress * 100)}%`;
  return (
    <IncompleteItem
      track={track}
      subtitle={waitReason ?? progressText}
      trailing={
        <Touchable
          label={`Cancel the download of ${track.title}`}
          onPress={() => removeDownloads([track.id])}
          style={styles.progress}
        >
          <ProgressRing progress={progress ?? 0} size={24} strokeWidth={2.5}>
            <Icon source={X} size={12} color="onSurfaceVariant" />
          </ProgressRing>
        </Touchable>
      }
    />
  );
}

/** In a narrow window, a text button would leave the title no width. */
function RetryButton({ track, text }) {
  const props = {
    label: `${text} ${track.title}`,
    onPress: () => downloadTracks([track]),
  };
  return useTextSpace().isNarrow ? (
    <IconButton icon={RotateCw} size={19} color="primary" {...props} />
  ) : (
    <Button variant="outlined" isCompact {...props}>
      {text}
    </Button>
  );
}

function FailedItem({ download: { track, state, failureMessage } }) {
  const isMissing = state === 'missing';
  return (
    <IncompleteItem
      track={track}
      subtitle={isMissing ? 'No longer on this phone' : failureMessage}
      subtitleColor="error"
      trailing={
        <>
          <RetryButton track={track} text={isMissing ? 'Download' : 'Retry'} />
          <IconButton
            icon={X}
            size={19}
            color="onSurfaceVariant"
            label={`Remove ${track.title} from downloads`}
            onPress={() => removeDownloads([track.id])}
          />
        </>
      }
    />
  );
}

const ITEMS_BY_STATE = {
  done: DoneItem,
  queued: QueuedItem,
  failed: FailedItem,
  missing: FailedItem,
};

export function DownloadListItem({ download, onPlay }) {
  const Item = ITEMS_BY_STATE[download.state];
  return <Item download={download} onPlay={onPlay} />;
}

const styles = StyleSheet.create({ progress: { padding: 12 } });
