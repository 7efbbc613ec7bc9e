import { StyleSheet, View } from 'react-native';
import { useTextSpace } from '../../hooks/useTextSpace';
import { openOverlay } from '../../navigation/overlayStore';
import { radii, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { BadgeArtwork } from './BadgeArtwork';

export const GRID_BADGE_SIZE = 86;

function AwardCount({ count }) {
  const { onSurface, background } = useColors();
  return (
    <View
      style={[
        styles.count,
        { backgroundColor: onSurface, borderColor: background },
      ]}
    >
      <Text variant="tabLabel" weight="bold" color="background" isTabular>
        ×{count}
      </Text>
    </View>
  );
}

function BadgeTile({ badge }) {
  const width = useTextSpace().isTextLarge ? '50%' : '33.3%';
  const awardCount = badge.awards.length;
  const repeats = awardCount > 1 ? ` ${awardCount} times` : '';
  return (
    <Touchable
      label={`${badge.name}, ${badge.isEarned ? `earned${repeats}` : 'locked'}`}
      onPress={() => openOverlay('BadgeDetails', { badge })}
      style={[styles.tile, { width }]}
    >
      <View>
        <BadgeArtwork badge={badge} size={GRID_BADGE_SIZE} />
        {awardCount > 1 && <AwardCount count={awardCount} />}
      </View>
      <Text
        variant="caption"
        weight={badge.isEarned ? 'semibold' : 'medium'}
        color={badge.isEarned ? 'onSurface' : 'onSurfaceVariant'}
        align="center"
      >
        {badge.name}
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
  tile: { alignItems: 'center', gap: 6, paddingHorizontal: 2 },
  count: {
    position: 'absolute',
    right: -4,
    bottom: 0,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
});
