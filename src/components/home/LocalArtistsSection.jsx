import { openScreen } from '../../navigation/actions';
import { ArtistCarousel } from '../artists/ArtistCarousel';
import { SectionHeader } from '../ui/SectionHeader';
import { FeaturedAlbumCard } from './FeaturedAlbumCard';

export function LocalArtistsSection({ port, artists, featuredAlbum }) {
  return (
    <>
      <SectionHeader
        title={`From ${port.city}`}
        subtitle="Your port comes first"
        onAction={() => openScreen('PortArtists')}
      />
      {featuredAlbum && <FeaturedAlbumCard album={featuredAlbum} />}
      <ArtistCarousel artists={artists} />
    </>
  );
}
