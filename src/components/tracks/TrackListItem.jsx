import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { useTrackRestriction } from '../../hooks/useTrackRestriction';
import { openOverlay } from '../../navigation/overlayStore';
import { useCurrentTrack } from '../../playback/stores';
import { sizes } from '../../theme/tokens';
import { showSnackbar } from '../../utils/snackbar';
import { DownloadMark } from '../downloads/DownloadMark';
import { Artwork } from '../ui/Artwork';
import { IconButton } from '../ui/IconButton';
import { ListItem } from '../ui/ListItem';
import { NowPlayingMark } from './NowPlayingMark';

/**
 * A track's row. A track that cannot be played now says why.
 * menuOptions are MenuItem props that this list adds to the track menu.
 * restriction, or null, replaces the result of useTrackRestriction.
 */
export function TrackListItem({
  track,
  subtitle = track.artist.name,
  onPlay,
  menuOptions,
  leading,
  trailing,
  restriction: givenRestriction,
  ...props
}) {
  const isCurrent = useCurrentTrack()?.id === track.id;
  const getRestriction = useTrackRestriction();
  const restriction =
    givenRestriction === undefined ? getRestriction(track) : givenRestriction;
  const openMenu = () =>
    openOverlay('TrackMenu', { track, extraOptions: menuOptions });

  return (
    <ListItem
      leading={
        leading ?? (
          <Artwork
            artwork={track.artwork}
            size={sizes.rowArtwork}
            style={restriction && styles.restricted}
          />
        )
      }
      title={track.title}
      titleColor={isCurrent ? 'primary' : 'onSurface'}
      subtitle={restriction?.label ?? subtitle}
      onPress={
        restriction
          ? () => showSnackbar(restriction.message, restriction.action)
          : onPlay
      }
      onLongPress={openMenu}
      trailing={
        trailing ?? (
          <>
            {isCurrent && <NowPlayingMark />}
            <DownloadMark track={track} />
            <IconButton
              icon={restriction?.isLocked ? Lock : EllipsisVertical}
              size={19}
              color="onSurfaceVariant"
              label={`More for ${track.title}`}
              onPress={openMenu}
            />
          </>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ restricted: { opacity: 0.5 } });
