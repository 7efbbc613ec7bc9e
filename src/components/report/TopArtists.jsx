import { StyleSheet, View } from 'react-native';
import { openScreen } from '../../navigation/actions';
import { ThemeScope } from '../../theme/ThemeScope';
import { radii, sizes, spacing } from '../../theme/tokens';
import { formatDuration } from '../../utils/format';
import { ArtistListItem } from '../artists/ArtistListItem';
import { Artwork } from '../ui/Artwork';
import { ArtworkBackdrop } from '../ui/ArtworkBackdrop';
import { RowNumber } from '../ui/RowNumber';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function describeEntry({ seconds, isLocal }) {
  return `${formatDuration(seconds)} played${isLocal ? ' · Local' : ''}`;
}

function FirstRankCard({ entry }) {
  const { artist } = entry;
  return (
    <ThemeScope name="dark">
      <Touchable
        onPress={() => openScreen('Artist', { artistId: artist.id })}
        style={styles.card}
      >
        <ArtworkBackdrop artwork={artist.artwork} />
        <Artwork artwork={artist.artwork} size={88} isRound />
        <View style={styles.texts}>
          <Text variant="overline">No. 1</Text>
          <Text variant="headline" numberOfLines={2}>
            {artist.name}
          </Text>
          <Text isTabular>{describeEntry(entry)}</Text>
        </View>
      </Touchable>
    </ThemeScope>
  );
}

export function TopArtists({ entries: [firstEntry, ...otherEntries] }) {
  return (
    <>
      <FirstRankCard entry={firstEntry} />
      {otherEntries.map(entry => (
        <ArtistListItem
          key={entry.artist.id}
          artist={entry.artist}
          subtitle={describeEntry(entry)}
          leading={
            <>
              <RowNumber value={entry.rank} />
              <Artwork
                artwork={entry.artist.artwork}
                size={sizes.rowArtwork}
                isRound
              />
            </>
          }
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    marginHorizontal: spacing.page,
    marginBottom: 8,
    padding: 18,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  texts: { flex: 1 },
});
