import Play from 'lucide-react-native/icons/play';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAlbum } from '../../api/albums';
import { usePlayTracks } from '../../hooks/usePlayTracks';
import { useTextSpace } from '../../hooks/useTextSpace';
import { openScreen } from '../../navigation/actions';
import { ThemeScope } from '../../theme/ThemeScope';
import { radii, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Artwork } from '../ui/Artwork';
import { ArtworkBackdrop } from '../ui/ArtworkBackdrop';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export const FEATURED_CARD_HEIGHT = 140;

/** The port's latest release. The card opens the album; its button plays it. */
export function FeaturedAlbumCard({ album }) {
  const { isNarrow } = useTextSpace();
  const borderColor = useColors().divider;
  // Loading the tracks ahead leaves only the stream request for the tap.
  const query = useAlbum(album.id);
  const tracks = query.data?.tracks ?? [];
  const playTrackList = usePlayTracks({ tracks, sourceName: album.title });
  const openAlbum = () => openScreen('Album', { albumId: album.id });
  const overline = album.isNew ? 'New this week' : 'Latest release';

  return (
    <View style={[styles.card, { borderColor }]}>
      <ThemeScope name="dark">
        <ArtworkBackdrop artwork={album.artwork} />
        {/* A sibling of the play button, so that a screen reader reaches both. */}
        <Pressable
          role="button"
          aria-label={`${overline}: ${album.title} by ${album.artist.name}`}
          onPress={openAlbum}
          style={({ pressed }) => [
            StyleSheet.absoluteFill,
            pressed && styles.pressed,
          ]}
        />
        <Artwork
          artwork={album.artwork}
          size={isNarrow ? 88 : 104}
          style={styles.inert}
        />
        <View style={styles.details}>
          <View aria-hidden style={styles.inert}>
            <Text variant="overline">{overline}</Text>
            <Text
              variant={isNarrow ? 'cardTitle' : 'sectionTitle'}
              numberOfLines={2}
            >
              {album.title}
            </Text>
            <Text numberOfLines={1}>{album.artist.name}</Text>
          </View>
          <ThemeScope name="light">
            <Button
              variant="surface"
              isCompact
              icon={Play}
              isIconFilled
              iconColor="primary"
              label={`Play ${album.title}`}
              isPending={query.isLoading}
              onPress={tracks.length > 0 ? () => playTrackList() : openAlbum}
              style={styles.playButton}
            >
              Play
            </Button>
          </ThemeScope>
        </View>
      </ThemeScope>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: FEATURED_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    marginHorizontal: spacing.page,
    marginBottom: 16,
    paddingHorizontal: 18,
    paddingVertical: 14,
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  pressed: { backgroundColor: 'rgba(255, 255, 255, 0.08)' },
  inert: { pointerEvents: 'none' },
  details: { flex: 1, gap: 8, pointerEvents: 'box-none' },
  playButton: { alignSelf: 'flex-start' },
});
