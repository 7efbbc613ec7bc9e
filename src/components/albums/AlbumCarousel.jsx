import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { openScreen } from '../../navigation/actions';
import { Carousel } from '../ui/Carousel';
import { Tile } from '../ui/Tile';

/** The albums of one artist. */
export function AlbumCarousel({ albums }) {
  return (
    <Carousel>
      {albums.map(({ id, title, artwork, releaseDate }) => (
        <Tile
          key={id}
          artwork={artwork}
          title={title}
          subtitle={releaseDate && format(parseISO(releaseDate), 'MMM yyyy')}
          label={`Album: ${title}`}
          onPress={() => openScreen('Album', { albumId: id })}
        />
      ))}
    </Carousel>
  );
}
