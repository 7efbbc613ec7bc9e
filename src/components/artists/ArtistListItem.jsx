import { openScreen } from '../../navigation/actions';
import { sizes } from '../../theme/tokens';
import { Artwork } from '../ui/Artwork';
import { ListItem } from '../ui/ListItem';

/** An artist's row, which opens their profile. It takes ListItem's props. */
export function ArtistListItem({ artist, ...props }) {
  return (
    <ListItem
      leading={
        <Artwork artwork={artist.artwork} size={sizes.rowArtwork} isRound />
      }
      title={artist.name}
      onPress={() => openScreen('Artist', { artistId: artist.id })}
      {...props}
    />
  );
}
