import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { StyleSheet } from 'react-native';
import { useLedger } from '../../api/ledgers';
import { openScreen } from '../../navigation/actions';
import { radii, sizes } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { formatCents } from '../../utils/format';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { formatMonth, formatShare } from './formatLedger';

function Sentence({ ledger, artist }) {
  if (!ledger) {
    return 'Your money goes only to artists you play';
  }
  const line = ledger.lines.find(other => other.artist.id === artist.id);
  if (!line) {
    return `Listen for 30 seconds to support ${artist.name}`;
  }
  return (
    <>
      {artist.name} gets{' '}
      <Text variant="label" weight="bold" color="secondary">
        {line.amountCents > 0
          ? formatCents(line.amountCents)
          : formatShare(line.shareRatio)}
      </Text>{' '}
      of your {formatMonth(ledger.month)}
    </>
  );
}

/** What artist gets from the listener this month. It opens My Money. */
export function ArtistEarningsLine({ artist, style }) {
  const backgroundColor = useColors().secondaryContainer;
  const ledger = useLedger().data;
  return (
    <Touchable
      accessibilityHint="Opens My Money"
      onPress={() => openScreen('MyMoney')}
      style={[styles.line, { backgroundColor }, style]}
    >
      <Icon source={HandCoins} size={18} color="secondary" />
      <Text
        variant="label"
        weight="medium"
        numberOfLines={3}
        style={styles.sentence}
      >
        <Sentence ledger={ledger} artist={artist} />
      </Text>
      <Icon source={ChevronRight} size={16} color="onSurfaceVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 5,
    borderRadius: radii.sheet + 2,
  },
  sentence: { flex: 1 },
});
