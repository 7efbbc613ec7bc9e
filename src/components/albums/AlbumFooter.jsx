import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import { useArtist } from '../../api/artists';
import { spacing } from '../../theme/tokens';
import { CertificationMark } from '../artists/CertificationMark';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { AlbumCarousel } from './AlbumCarousel';

export function AlbumFooter({ album }) {
  const artistAlbums = useArtist(album.artist.id).data?.albums ?? [];
  const otherAlbums = artistAlbums.filter(({ id }) => id !== album.id);

  return (
    <>
      <View style={styles.credits}>
        {album.humanCertifiedAt && <CertificationMark />}
        {album.releaseDate && (
          <Text variant="caption" color="onSurfaceVariant">
            Released {format(parseISO(album.releaseDate), 'MMMM d, yyyy')}
          </Text>
        )}
      </View>
      {otherAlbums.length > 0 && (
        <>
          <SectionHeader title={`More by ${album.artist.name}`} />
          <AlbumCarousel albums={otherAlbums} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  credits: { gap: 4, marginTop: 18, paddingHorizontal: spacing.page },
});
