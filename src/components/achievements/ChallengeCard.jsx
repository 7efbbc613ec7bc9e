import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';
import { Text } from '../ui/Text';
import { StatisticCard } from './StatisticCard';

const MAX_TARGET_SHOWN_AS_FRACTION = 9;

function getRatio({ progress, target }) {
  return progress / target;
}

function formatProgress(challenge) {
  return challenge.target > MAX_TARGET_SHOWN_AS_FRACTION
    ? `${Math.floor(getRatio(challenge) * 100)}%`
    : `${challenge.progress}/${challenge.target}`;
}

/** Shows the unfinished challenge that is closest to its target. */
export function ChallengeCard({ challenges }) {
  const [challenge] = challenges
    .filter(({ isCompleted }) => !isCompleted)
    .sort((first, second) => getRatio(second) - getRatio(first));
  const title = challenge?.title ?? 'All challenges done';
  const summary = challenge
    ? `${title}, ${challenge.progress} of ${challenge.target}`
    : title;

  return (
    <StatisticCard title="This week" summary={summary}>
      <View style={styles.row}>
        <ProgressRing
          size={54}
          strokeWidth={5}
          color="secondary"
          progress={challenge ? getRatio(challenge) : 1}
        >
          {challenge ? (
            <Text variant="label" isFixedSize>
              {formatProgress(challenge)}
            </Text>
          ) : (
            <Icon source={Check} color="secondary" />
          )}
        </ProgressRing>
        <Text variant="label" weight="medium" style={styles.title}>
          {title}
        </Text>
      </View>
    </StatisticCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
