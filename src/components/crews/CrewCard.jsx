import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../api/me';
import { openScreen } from '../../navigation/actions';
import { spacing } from '../../theme/tokens';
import { preventWrapping } from '../../utils/preventWrapping';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function describeCrew({ crew, isOwner, showPurchaseLinks }) {
  const benefits = 'Early tracks and the board';
  if (crew.isMember) {
    const title = isOwner ? 'Your Crew' : "You're in the Crew";
    return { title, subtitle: benefits };
  }
  if (showPurchaseLinks && crew.webPriceLabel) {
    const subtitle = `${benefits} · ${preventWrapping(crew.webPriceLabel)}`;
    return { title: 'Join the Crew', subtitle };
  }
  return { title: 'The Crew', subtitle: `${benefits}, for members` };
}

/** @param {{ crew: import('../../api/schema').components['schemas']['CrewCard'] }} props */
export function CrewCard({ artist, crew, style }) {
  const { artistId, showPurchaseLinks } = useMe();
  const isOwner = artistId === artist.id;
  const { title, subtitle } = describeCrew({
    crew,
    isOwner,
    showPurchaseLinks,
  });
  const openBoard = () => openScreen('CrewBoard', { artistId: artist.id });
  const openWebPage = () =>
    openScreen('WebPage', {
      path: `/crews/${artist.id}`,
      title: `${artist.name} Crew`,
    });

  return (
    <Card color="primaryContainer" style={[styles.card, style]}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        </View>
        <Icon source={Users} size={26} color="primary" />
      </View>
      {(crew.isMember || showPurchaseLinks) && (
        <View style={styles.actions}>
          {crew.isMember && (
            <Button isCompact onPress={openBoard}>
              Open the board
            </Button>
          )}
          {showPurchaseLinks && (
            <Button
              variant="surface"
              isCompact
              icon={ArrowUpRight}
              onPress={openWebPage}
              style={styles.webButton}
            >
              Manage on web
            </Button>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, marginHorizontal: spacing.page },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  webButton: { flexDirection: 'row-reverse', flexShrink: 1 },
});
