import Search from 'lucide-react-native/icons/search';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useHome } from '../../api/home';
import { openScreen } from '../../navigation/actions';
import { ThemeScope } from '../../theme/ThemeScope';
import { radii, spacing } from '../../theme/tokens';
import { Artwork } from '../ui/Artwork';
import { ArtworkBackdrop } from '../ui/ArtworkBackdrop';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SUGGESTION_COUNT = 8;
const CARD_GAP = 10;
const SINGLE_COLUMN_FONT_SCALE = 1.4;

function ArtistCard({ artist, overline, width }) {
  return (
    <Touchable
      label={`${artist.name}, ${overline}`}
      onPress={() => openScreen('Artist', { artistId: artist.id })}
      style={[styles.card, { width }]}
    >
      <ArtworkBackdrop artwork={artist.artwork} />
      <View style={styles.cardTop}>
        <Text variant="overline" numberOfLines={1} style={styles.overline}>
          {overline}
        </Text>
        <Artwork artwork={artist.artwork} size={56} isRound />
      </View>
      <Text variant="cardTitle" numberOfLines={2}>
        {artist.name}
      </Text>
    </Touchable>
  );
}

function listSuggestions({ localArtists, touringArtists, nearbyPorts }) {
  const createSuggestions = (artists, overline) =>
    artists.map(artist => ({ artist, overline }));
  const touringSuggestions = createSuggestions(
    touringArtists.slice(0, 2),
    'On tour',
  );
  return [
    ...createSuggestions(localArtists, 'Local').slice(
      0,
      SUGGESTION_COUNT - touringSuggestions.length,
    ),
    ...touringSuggestions,
    ...nearbyPorts.flatMap(({ artists }) =>
      createSuggestions(artists, 'Nearby'),
    ),
  ].slice(0, SUGGESTION_COUNT);
}

/** Offers artists from the cached Home reply while the search field is empty. */
export function ArtistSuggestions() {
  const home = useHome().data;
  const { width, fontScale } = useWindowDimensions();
  const suggestions = home ? listSuggestions(home) : [];
  const rowWidth = width - 2 * spacing.page;
  const cardWidth =
    fontScale >= SINGLE_COLUMN_FONT_SCALE
      ? rowWidth
      : Math.floor((rowWidth - CARD_GAP) / 2);

  if (suggestions.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title="What do you want to hear?"
        message="Search for an artist, an album or a track."
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={`Around ${home.port.city}`}
        subtitle="Somewhere to start"
      />
      <View style={styles.grid}>
        <ThemeScope name="dark">
          {suggestions.map(({ artist, overline }) => (
            <ArtistCard
              key={`${overline}-${artist.id}`}
              artist={artist}
              overline={overline}
              width={cardWidth}
            />
          ))}
        </ThemeScope>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: CARD_GAP,
    paddingHorizontal: spacing.page,
  },
  card: {
    justifyContent: 'space-between',
    gap: 8,
    padding: 14,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  cardTop: { flexDirection: 'row', gap: 4 },
  overline: { flex: 1 },
});
