import { StyleSheet, useWindowDimensions } from 'react-native';
import { openScreen } from '../../navigation/actions';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const MIN_WIDTH = 150;

/** A half-width card for a wrapping row. It opens Badges & Streaks. */
export function StatisticCard({ title, summary, children }) {
  // Large text needs the full width.
  const flexBasis = MIN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card
      label={`${title}: ${summary}`}
      onPress={() => openScreen('Badges')}
      style={[styles.card, { flexBasis }]}
    >
      <Text variant="overline" color="onSurfaceVariant">
        {title}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: 8, padding: 14 },
});
