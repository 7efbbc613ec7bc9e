import { format } from 'date-fns/format';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { BadgeArtwork } from '../components/achievements/BadgeArtwork';
import { Artwork } from '../components/ui/Artwork';
import { BottomSheet } from '../components/ui/BottomSheet';
import { Icon } from '../components/ui/Icon';
import { ListItem } from '../components/ui/ListItem';
import { Text } from '../components/ui/Text';
import { openScreen } from '../navigation/actions';
import { spacing } from '../theme/tokens';

function formatEarnedDate({ earnedAt }) {
  return `Earned ${format(earnedAt, 'MMM d, yyyy')}`;
}

function ArtistAwardItem({ award }) {
  const { artist, isActive } = award;
  return (
    <ListItem
      leading={<Artwork artwork={artist.artwork} size={44} isRound />}
      title={artist.name}
      subtitle={`${formatEarnedDate(award)} · ${
        isActive ? 'Active' : 'Lapsed'
      }`}
      trailing={
        <Icon source={ChevronRight} size={18} color="onSurfaceVariant" />
      }
      onPress={() => openScreen('Artist', { artistId: artist.id })}
    />
  );
}

function ChallengeAwardItem({ award }) {
  return (
    <ListItem
      leading={<Icon source={Check} color="secondary" />}
      title={award.challengeTitle}
      subtitle={formatEarnedDate(award)}
    />
  );
}

export function BadgeDetails({ badge }) {
  const { name, description, isEarned, awards } = badge;
  return (
    <BottomSheet>
      <View style={styles.summary}>
        <BadgeArtwork badge={badge} size={128} />
        <Text
          variant="overline"
          color={isEarned ? 'secondary' : 'onSurfaceVariant'}
          align="center"
          style={styles.status}
        >
          {isEarned ? formatEarnedDate(awards[0]) : 'Not earned yet'}
        </Text>
        <Text role="heading" variant="headline" align="center">
          {name}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {description}
        </Text>
      </View>
      {awards.map(award =>
        award.artist ? (
          <ArtistAwardItem key={award.id} award={award} />
        ) : (
          award.challengeTitle && (
            <ChallengeAwardItem key={award.id} award={award} />
          )
        ),
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: spacing.page * 2,
    paddingTop: 8,
    paddingBottom: 18,
  },
  status: { marginTop: 12 },
});
