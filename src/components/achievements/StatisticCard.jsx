import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/actions';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** A half-width card for a wrapping row. It opens Badges & Streaks. */
export function StatisticCard({ title, summary, style, children }) {
  return (
    <Card
      label={`${title}: ${summary}`}
      onPress={() => openScreen('Badges')}
      style={[styles.card, style]}
    >
      <Text variant="overline" color="onSurfaceVariant">
        {title}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 150, gap: 8, padding: 14 },
});
