import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { StyleSheet } from 'react-native';
import { useMe } from '../../api/me';
import { useFreeMinutesLeft } from '../../hooks/useFreeMinutesLeft';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import { usePaidTierAction } from '../downloads/usePaidTierAction';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { getTierStatus } from './getTierStatus';

export function TierCard() {
  const me = useMe();
  const minutesLeft = useFreeMinutesLeft();
  const { title, description } = getTierStatus(me);
  const { actionText, onAction } = usePaidTierAction();
  const accent = me.tier === 'paid' ? 'secondary' : 'primary';

  return (
    <Card color={`${accent}Container`} style={styles.card}>
      <Text variant="overline" color={accent}>
        {minutesLeft === null
          ? '70% goes to your artists'
          : `${formatCount(minutesLeft, 'minute')} left`}
      </Text>
      <Text role="heading" variant="sectionTitle">
        {title}
      </Text>
      <Text color="onSurfaceVariant">{description}</Text>
      {onAction && (
        <Button
          variant="surface"
          icon={ArrowUpRight}
          isCompact
          onPress={onAction}
          style={styles.button}
        >
          {actionText}
        </Button>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, marginHorizontal: spacing.page },
  button: { alignSelf: 'flex-start', marginTop: 12 },
});
