import { Pressable, StyleSheet, View } from 'react-native';
import { openScreen } from '../../navigation/actions';
import { ThemeScope } from '../../theme/ThemeScope';
import { spacing } from '../../theme/tokens';
import { ArtworkHeading } from '../artists/ArtworkHeading';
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
          <ArtworkHeading artwork={artwork} size={84}>
            <Text variant="overline">{OVERLINE}</Text>
            <Text variant="sectionTitle" numberOfLines={2}>
              {name}
            </Text>
            <Text>{formatVenueTime(show, 'date')}</Text>
            <Text numberOfLines={2}>
              {hasCity ? show.port.city : show.venueName}
            </Text>
          </ArtworkHeading>
        </Pressable>
        <View style={styles.footer}>
          <Text style={styles.attendance}>{formatAttendance(show)}</Text>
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
  summary: { padding: 18, paddingBottom: 10 },
  pressed: { opacity: 0.7 },
  attendance: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 18,
    paddingBottom: 16,
  },
});
