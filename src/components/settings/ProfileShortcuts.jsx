import Flame from 'lucide-react-native/icons/flame';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet, View } from 'react-native';
import { useLedger } from '../../api/ledgers';
import { openScreen } from '../../navigation/actions';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import { formatPool } from '../money/formatLedger';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function Shortcut({ icon, color, title, value, routeName }) {
  return (
    <Card
      color={`${color}Container`}
      label={`${title}: ${value}`}
      onPress={() => openScreen(routeName)}
      style={styles.shortcut}
    >
      <Icon source={icon} color={color} />
      <Text variant="headline" weight="regular" style={styles.value}>
        {value}
      </Text>
      <Text variant="label" color={color}>
        {title}
      </Text>
    </Card>
  );
}

export function ProfileShortcuts({ streakDays }) {
  const ledger = useLedger().data;
  return (
    <View style={styles.row}>
      <Shortcut
        icon={Wallet}
        color="secondary"
        title="My Money"
        value={ledger ? formatPool(ledger) : 'Your split'}
        routeName="MyMoney"
      />
      <Shortcut
        icon={Flame}
        color="primary"
        title="Badges & Streaks"
        value={formatCount(streakDays, 'day')}
        routeName="Badges"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    marginHorizontal: spacing.page,
    marginBottom: 10,
  },
  shortcut: { flexGrow: 1, minWidth: '46%', padding: 14 },
  value: { marginTop: 14 },
});
