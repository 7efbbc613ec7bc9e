import Disc from 'lucide-react-native/icons/disc-3';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import ListEnd from 'lucide-react-native/icons/list-end';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ListStart from 'lucide-react-native/icons/list-start';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';
import { useLike } from '../api/likes';
import { useDownloadAction } from '../components/downloads/useDownloadAction';
import { openAiReport } from '../components/player/openAiReport';
import { Artwork } from '../components/ui/Artwork';
import { ListItem } from '../components/ui/ListItem';
import { useTrackRestriction } from '../hooks/useTrackRestriction';
import { openScreen } from '../navigation/actions';
import { openOverlay } from '../navigation/overlayStore';
import { addTracksToQueue, playTracksNext } from '../playback/queueCommands';
import { sizes } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { joinDetails } from '../utils/format';
import { sharePage } from '../utils/share';
import { showSnackbar } from '../utils/snackbar';
import { OptionSheet } from './OptionSheet';

function listQueueOptions(track) {
  return [
    {
      icon: ListStart,
      title: 'Play next',
      onPress: () => {
        playTracksNext([track]);
        showSnackbar('Playing next');
      },
    },
    {
      icon: ListEnd,
      title: 'Add to queue',
      onPress: () => {
        addTracksToQueue([track]);
        showSnackbar('Added to queue');
      },
    },
  ];
}

function listCatalogOptions(track) {
  const { title, artist, album } = track;
  return [
    {
      icon: MicVocal,
      title: 'Go to artist',
      onPress: () => openScreen('Artist', { artistId: artist.id }),
    },
    {
      icon: Disc,
      title: 'Go to album',
      onPress: () => openScreen('Album', { albumId: album.id }),
    },
    {
      icon: Share,
      title: 'Share',
      onPress: () =>
        sharePage({
          path: `/albums/${album.id}`,
          title: `${title} by ${artist.name}`,
        }),
    },
    { icon: Flag, title: 'Report AI', onPress: () => openAiReport(track) },
  ];
}

function TrackHeader({ track, restriction }) {
  const borderColor = useColors().divider;
  return (
    <View style={[styles.header, { borderColor }]}>
      <ListItem
        leading={<Artwork artwork={track.artwork} size={sizes.rowArtwork} />}
        title={track.title}
        subtitle={
          restriction?.label ??
          joinDetails(track.artist.name, track.album.title)
        }
      />
    </View>
  );
}

/** extraOptions are MenuItem props, for actions that belong to the track's list. */
export function TrackMenu({ track, extraOptions = [] }) {
  const { isLiked, toggleLike } = useLike(track);
  const download = useDownloadAction([track]);
  const restriction = useTrackRestriction()(track);
  const options = [
    {
      icon: isLiked ? HeartOff : Heart,
      title: isLiked ? 'Remove like' : 'Like',
      onPress: toggleLike,
    },
    ...(restriction ? [] : listQueueOptions(track)),
    {
      icon: ListPlus,
      title: 'Add to playlist',
      onPress: () => openOverlay('AddToPlaylist', { tracks: [track] }),
    },
    {
      icon: download.appearance.icon,
      title: download.appearance.label,
      onPress: download.onPress,
    },
    ...extraOptions,
    ...listCatalogOptions(track),
  ];

  return (
    <OptionSheet
      header={<TrackHeader track={track} restriction={restriction} />}
      options={options}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    marginTop: -6,
    marginBottom: 6,
    paddingBottom: 8,
    borderBottomWidth: 1,
  },
});
