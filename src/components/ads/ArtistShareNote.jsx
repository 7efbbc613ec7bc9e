import HandCoins from 'lucide-react-native/icons/hand-coins';
import { StyleSheet, View } from 'react-native';
import { useLedger } from '../../api/ledgers';
import { useColors } from '../../theme/useColors';
import { Artwork } from '../ui/Artwork';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const PORTRAIT_COUNT = 3;

/** Shows who an ad pays: the listener's most played artists of this month. */
export function ArtistShareNote({ style }) {
  const borderColor = useColors().secondaryContainer;
  const lines = useLedger().data?.lines.slice(0, PORTRAIT_COUNT) ?? [];
  return (
    <Card color="secondaryContainer" style={[styles.card, style]}>
      <View style={styles.portraits}>
        {lines.length === 0 && <Icon source={HandCoins} color="secondary" />}
        {lines.map(({ artist }, index) => (
          <Artwork
            key={artist.id}
            artwork={artist.artwork}
            size={34}
            isRound
            style={[
              styles.portrait,
              index > 0 && styles.overlapping,
              { borderColor },
            ]}
          />
        ))}
      </View>
      <Text variant="label" weight="regular" style={styles.text}>
        70% of what an ad earns goes to the artists you play.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 11 },
  portraits: { minWidth: 34, flexDirection: 'row', justifyContent: 'center' },
  portrait: { borderWidth: 2 },
  overlapping: { marginLeft: -12 },
  text: { flex: 1 },
});
