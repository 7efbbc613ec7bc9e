import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { BadgeArtwork } from './BadgeArtwork';
import { showNewBadges, useNewBadges } from './newAwards';

/** Offers the listener's unseen badges. It renders nothing without any. */
export function NewBadgeCard({ style }) {
  const badges = useNewBadges();
  if (badges.length === 0) {
    return null;
  }
  const title = badges.length > 1 ? `${badges.length} new badges` : 'New badge';
  const names = badges.map(badge => badge.name).join(', ');
  return (
    <Card
      color="primaryContainer"
      label={`${title}: ${names}`}
      onPress={() => showNewBadges(badges)}
      style={[styles.card, style]}
    >
      <BadgeArtwork badge={badges[0]} size={48} />
      <View style={styles.texts}>
        <Text variant="overline" color="primary">
          {title}
        </Text>
        <Text variant="cardTitle" numberOfLines={2}>
          {names}
        </Text>
      </View>
      <Icon source={ChevronRight} size={18} color="primary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
