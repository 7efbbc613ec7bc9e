import { usePlayTracks } from '../../hooks/usePlayTracks';
import { useTrackRestriction } from '../../hooks/useTrackRestriction';
import { openScreen } from '../../navigation/actions';
import { openOverlay } from '../../navigation/overlayStore';
import { useCurrentTrack } from '../../playback/stores';
import { Carousel } from '../ui/Carousel';
import { SectionHeader } from '../ui/SectionHeader';
import { Tile } from '../ui/Tile';

export function RecentTracksSection({ tracks }) {
  const currentTrack = useCurrentTrack();
  const getRestriction = useTrackRestriction();
  const playTrackList = usePlayTracks({
    tracks,
    sourceName: 'Recently played',
  });

  return (
    <>
      <SectionHeader
        title="Recently played"
        onAction={() => openScreen('RecentTracks')}
      />
      <Carousel>
        {tracks.map(track => (
          <Tile
            key={track.id}
            artwork={track.artwork}
            title={track.title}
            titleColor={track.id === currentTrack?.id ? 'primary' : 'onSurface'}
            subtitle={track.artist.name}
            label={`Play ${track.title} by ${track.artist.name}`}
            isDimmed={Boolean(getRestriction(track))}
            onPress={() => playTrackList({ startTrack: track })}
            onLongPress={() => openOverlay('TrackMenu', { track })}
          />
        ))}
      </Carousel>
    </>
  );
}
