import { LinkCard } from '../ui/LinkCard';
import { Text } from '../ui/Text';
import { BadgeArtwork } from './BadgeArtwork';
import { showNewBadges, useNewBadges } from './newAwards';

/** Offers the listener's unseen badges. It renders nothing without any. */
export function NewBadgeCard() {
  const badges = useNewBadges();
  if (badges.length === 0) {
    return null;
  }
  const title = badges.length > 1 ? `${badges.length} new badges` : 'New badge';
  const names = badges.map(badge => badge.name).join(', ');
  return (
    <LinkCard
      color="primaryContainer"
      label={`${title}: ${names}`}
      onPress={() => showNewBadges(badges)}
      leading={<BadgeArtwork badge={badges[0]} size={48} />}
    >
      <Text variant="overline" color="primary">
        {title}
      </Text>
      <Text variant="cardTitle" numberOfLines={2}>
        {names}
      </Text>
    </LinkCard>
  );
}
