import { Pressable, StyleSheet, View } from 'react-native';
import { openScreen } from '../../navigation/actions';
import { ThemeScope } from '../../theme/ThemeScope';
import { spacing } from '../../theme/tokens';
import { Artwork } from '../ui/Artwork';
import { ArtworkBackdrop } from '../ui/ArtworkBackdrop';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { describeShow, formatAttendance, formatVenueTime } from './formatShow';
import { HotVoteButton } from './HotVoteButton';

const OVERLINE = 'Hottest this month';

export function HottestShowCard({ show, hasCity }) {
  const { artwork, name } = show.artist;
  return (
    <Card style={styles.card}>
      <ThemeScope name="dark">
        <ArtworkBackdrop artwork={artwork} scrimOpacities={[0.68, 0.86]} />
        <Pressable
          role="button"
          aria-label={`${OVERLINE}: ${describeShow(show)}`}
          onPress={() => openScreen('Show', { showId: show.id })}
          style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
        >
          <Artwork artwork={artwork} size={84} />
          <View style={styles.texts}>
            <Text variant="overline">{OVERLINE}</Text>
            <Text variant="sectionTitle" numberOfLines={2}>
              {name}
            </Text>
            <Text numberOfLines={3}>
              {formatVenueTime(show, 'date')} ·{' '}
              {hasCity ? show.port.city : show.venueName}
            </Text>
          </View>
        </Pressable>
        <View style={styles.footer}>
          <Text style={styles.texts}>{formatAttendance(show)}</Text>
          <ThemeScope name="light">
            <HotVoteButton show={show} variant="surface" />
          </ThemeScope>
        </View>
      </ThemeScope>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.page,
    marginTop: 14,
    padding: 0,
    overflow: 'hidden',
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    padding: 18,
    paddingBottom: 10,
  },
  pressed: { opacity: 0.7 },
  texts: { flex: 1, gap: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 18,
    paddingBottom: 16,
  },
});
