import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/actions';
import { ThemeScope } from '../../theme/ThemeScope';
import { spacing } from '../../theme/tokens';
import { ArtworkBackdrop } from '../ui/ArtworkBackdrop';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ArtworkHeading } from './ArtworkHeading';

/** A dark card on the artist's artwork. It opens their profile. */
export function ArtistBanner({ artist, overline, detail, style }) {
  return (
    <ThemeScope name="dark">
      <Card
        label={`${overline}: ${artist.name}, ${detail}`}
        onPress={() => openScreen('Artist', { artistId: artist.id })}
        style={[styles.card, style]}
      >
        <ArtworkBackdrop artwork={artist.artwork} />
        <ArtworkHeading artwork={artist.artwork} size={84} isRound>
          <Text variant="overline">{overline}</Text>
          <Text variant="headline" numberOfLines={3}>
            {artist.name}
          </Text>
          <Text isTabular>{detail}</Text>
        </ArtworkHeading>
      </Card>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.page, overflow: 'hidden' },
});
