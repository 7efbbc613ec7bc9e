import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { ChallengeCard } from '../achievements/ChallengeCard';
import { NewBadgeCard } from '../achievements/NewBadgeCard';
import { StreakCard } from '../achievements/StreakCard';
import { FreeTimeCard } from '../money/FreeTimeCard';
import { MoneyCard } from '../money/MoneyCard';

const MIN_CARD_WIDTH = 150;

/** The listener's own figures: new badges, money, streak, challenge and free time. */
export function ProgressCards({ streak, challenges }) {
  const { fontScale } = useWindowDimensions();
  // With large text, each card wraps to its own row.
  const cardStyle = { flexBasis: MIN_CARD_WIDTH * fontScale };
  return (
    <View style={styles.cards}>
      <NewBadgeCard />
      <MoneyCard />
      <View style={styles.row}>
        <StreakCard streak={streak} style={cardStyle} />
        <ChallengeCard challenges={challenges} style={cardStyle} />
      </View>
      <FreeTimeCard />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {
    gap: 12,
    marginTop: spacing.section,
    paddingHorizontal: spacing.page,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
