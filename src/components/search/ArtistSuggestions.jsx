import Search from 'lucide-react-native/icons/search';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useHome } from '../../api/home';
import { useTextSpace } from '../../hooks/useTextSpace';
import { openScreen } from '../../navigation/actions';
import { spacing } from '../../theme/tokens';
import { Artwork } from '../ui/Artwork';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const SUGGESTION_COUNT = 8;
const CARD_GAP = 10;

function ArtistCard({ artist, overline, width }) {
  return (
    <Card
      label={`${artist.name}, ${overline}`}
      onPress={() => openScreen('Artist', { artistId: artist.id })}
      style={[styles.card, { width }]}
    >
      <View style={styles.picture}>
        <Artwork artwork={artist.artwork} size={width} />
      </View>
      <View style={styles.texts}>
        <Text variant="overline" color="primary">
          {overline}
        </Text>
        <Text variant="rowTitle" weight="semibold" numberOfLines={2}>
          {artist.name}
        </Text>
      </View>
    </Card>
  );
}

function createSuggestions(artists, overline) {
  return artists.map(artist => ({ artist, overline }));
}

function listSuggestions({ home, isPortOnly }) {
  const { localArtists, touringArtists, nearbyPorts } = home;
  const localSuggestions = createSuggestions(localArtists, 'Local');
  if (isPortOnly) {
    return localSuggestions.slice(0, SUGGESTION_COUNT);
  }
  const touringSuggestions = createSuggestions(
    touringArtists.slice(0, 2),
    'On tour',
  );
  return [
    ...localSuggestions.slice(0, SUGGESTION_COUNT - touringSuggestions.length),
    ...touringSuggestions,
    ...nearbyPorts.flatMap(({ artists }) =>
      createSuggestions(artists, 'Nearby'),
    ),
  ].slice(0, SUGGESTION_COUNT);
}

/** Offers artists from the cached Home reply while the search field is empty. */
export function ArtistSuggestions({ isPortOnly }) {
  const home = useHome().data;
  const { width } = useWindowDimensions();
  const { isTextLarge } = useTextSpace();
  const suggestions = home ? listSuggestions({ home, isPortOnly }) : [];
  const rowWidth = width - 2 * spacing.page;
  const cardWidth = isTextLarge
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
        title={`${isPortOnly ? 'From' : 'Around'} ${home.port.city}`}
        subtitle="Somewhere to start"
      />
      <View style={styles.grid}>
        {suggestions.map(({ artist, overline }) => (
          <ArtistCard
            key={`${overline}-${artist.id}`}
            artist={artist}
            overline={overline}
            width={cardWidth}
          />
        ))}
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
  card: { padding: 0, overflow: 'hidden' },
  picture: { aspectRatio: 1.5, justifyContent: 'center', overflow: 'hidden' },
  texts: { paddingHorizontal: 12, paddingVertical: 10 },
});
