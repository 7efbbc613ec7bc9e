import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { useLedgerSummaries } from '../../api/ledgers';
import { openOverlay } from '../../navigation/overlayStore';
import { radii } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { formatCents } from '../../utils/format';
import { showSnackbar } from '../../utils/snackbar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { formatMonth, formatStatus } from './formatLedger';

export function MonthPicker({ month, onChange }) {
  const borderColor = useColors().outline;
  const query = useLedgerSummaries();

  async function openMonthList() {
    const { data: summaries } =
      query.data || query.isPaused ? query : await query.refetch();
    if (!summaries) {
      showSnackbar("Couldn't load your months. Check your connection.");
      return;
    }
    openOverlay('OptionSheet', {
      title: 'Month',
      options: summaries.map(summary => ({
        title: formatMonth(summary.month),
        subtitle: `${formatCents(summary.artistPoolCents)} · ${formatStatus(
          summary,
        )}`,
        isSelected: summary.month === month,
        onPress: () => onChange(summary.month),
      })),
    });
  }

  return (
    <Touchable
      label={`Month: ${formatMonth(month)}`}
      hitSlop={6}
      onPress={openMonthList}
      style={[styles.pill, { borderColor }]}
    >
      <Text variant="label" style={styles.text}>
        {formatMonth(month, { isShort: true })}
      </Text>
      <Icon source={ChevronDown} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 36,
    maxWidth: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    marginRight: 14,
    paddingLeft: 14,
    paddingRight: 11,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  text: { flexShrink: 1 },
});
