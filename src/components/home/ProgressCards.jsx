import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { ChallengeCard } from '../achievements/ChallengeCard';
import { NewBadgeCard } from '../achievements/NewBadgeCard';
import { StreakCard } from '../achievements/StreakCard';
import { FreeTimeCard } from '../money/FreeTimeCard';
import { MoneyCard } from '../money/MoneyCard';

/** The listener's own figures: new badges, money, streak, challenge and free time. */
export function ProgressCards({ streak, challenges }) {
  return (
    <View style={styles.cards}>
      <NewBadgeCard />
      <MoneyCard />
      <View style={styles.row}>
        <StreakCard streak={streak} />
        <ChallengeCard challenges={challenges} />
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
