import { StyleSheet, View } from 'react-native';
import { openOverlay } from '../../navigation/overlayStore';
import { spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { BadgeArtwork } from './BadgeArtwork';

export const GRID_BADGE_SIZE = 86;

function BadgeTile({ badge }) {
  const awardCount = badge.awards.length;
  const repeats = awardCount > 1 ? ` ${awardCount} times` : '';
  return (
    <Touchable
      label={`${badge.name}, ${badge.isEarned ? `earned${repeats}` : 'locked'}`}
      onPress={() => openOverlay('BadgeDetails', { badge })}
      style={styles.tile}
    >
      <BadgeArtwork badge={badge} size={GRID_BADGE_SIZE} />
      <Text
        variant="caption"
        weight={badge.isEarned ? 'semibold' : 'medium'}
        color={badge.isEarned ? 'onSurface' : 'onSurfaceVariant'}
        align="center"
      >
        {badge.name}
        {awardCount > 1 && ` ×${awardCount}`}
      </Text>
    </Touchable>
  );
}

export function BadgeGrid({ badges }) {
  return (
    <View style={styles.grid}>
      {badges.map(badge => (
        <BadgeTile key={badge.id} badge={badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 20,
    paddingHorizontal: spacing.page - 6,
  },
  tile: { width: '33.3%', alignItems: 'center', gap: 6, paddingHorizontal: 2 },
});
