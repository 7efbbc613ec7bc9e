import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

function ChallengeItem({
  challenge: { title, progress, target, isCompleted },
}) {
  const status = isCompleted ? 'Done' : `${progress} of ${target}`;
  return (
    <View accessible aria-label={`${title}: ${status}`} style={styles.item}>
      <View style={styles.texts}>
        <Text variant="rowTitle" style={styles.title}>
          {title}
        </Text>
        <Text
          variant="caption"
          color={isCompleted ? 'secondary' : 'onSurfaceVariant'}
          isTabular
        >
          {status}
        </Text>
      </View>
      <ProgressBar
        progress={progress / target}
        color={isCompleted ? 'secondary' : 'primary'}
      />
    </View>
  );
}

export function ChallengeList({ challenges }) {
  return (
    <View style={styles.list}>
      {challenges.map(challenge => (
        <ChallengeItem key={challenge.id} challenge={challenge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14, paddingHorizontal: spacing.page },
  item: { gap: 6 },
  texts: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  title: { flex: 1 },
});
