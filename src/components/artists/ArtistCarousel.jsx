import { openScreen } from '../../navigation/actions';
import { Carousel } from '../ui/Carousel';
import { Tile } from '../ui/Tile';

export function ArtistCarousel({ artists }) {
  return (
    <Carousel>
      {artists.map(artist => (
        <Tile
          key={artist.id}
          isRound
          artwork={artist.artwork}
          title={artist.name}
          onPress={() => openScreen('Artist', { artistId: artist.id })}
        />
      ))}
    </Carousel>
  );
}
