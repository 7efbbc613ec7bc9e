import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BadgeBurst } from '../components/achievements/BadgeBurst';
import { BottomSheet } from '../components/ui/BottomSheet';
import { Button } from '../components/ui/Button';
import { Text } from '../components/ui/Text';
import { useOverlay } from '../hooks/useOverlay';
import { spacing } from '../theme/tokens';

function describeAwards({ description, awards }) {
  const [{ artist, challengeTitle }] = awards;
  if (artist) {
    const names = awards.map(award => award.artist.name).join(', ');
    return `You're one of the biggest supporters of ${names}.`;
  }
  return challengeTitle
    ? `Challenge complete: ${challengeTitle}.`
    : `Goal complete: ${description}`;
}

/** Presents newly earned badges, one at a time. */
export function BadgeAward({ badges }) {
  const { close } = useOverlay();
  const [index, setIndex] = useState(0);
  const badge = badges[index];
  const isLast = index === badges.length - 1;

  return (
    <BottomSheet>
      <View style={styles.content}>
        <BadgeBurst key={badge.id} badge={badge} />
        <Text variant="overline" color="primary" align="center">
          New badge{badges.length > 1 && ` · ${index + 1} of ${badges.length}`}
        </Text>
        <Text
          role="heading"
          accessibilityLiveRegion="polite"
          variant="pageTitle"
          align="center"
        >
          {badge.name}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {describeAwards(badge)}
        </Text>
        <Button
          onPress={isLast ? close : () => setIndex(index + 1)}
          style={styles.button}
        >
          {isLast ? 'Done' : 'Next badge'}
        </Button>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, paddingHorizontal: spacing.page },
  button: { marginTop: 18 },
});
