import ScrollText from 'lucide-react-native/icons/scroll-text';
import { StyleSheet, View } from 'react-native';
import { useDecisions } from '../../api/moderation';
import { spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { formatCount } from '../../utils/format';
import { formatAge } from '../../utils/formatAge';
import { EmptyState } from '../ui/EmptyState';
import { QueryList } from '../ui/QueryList';
import { Text } from '../ui/Text';
import { getActionTexts, isRestrictingAction } from './getActionTexts';
import { Quotation } from './Quotation';
import { getTargetByline, getTargetTitle } from './targets';

function formatDetails({ id, moderator, reportCount }) {
  const author = moderator
    ? `By ${moderator.displayName || 'a former moderator'}`
    : 'Automatic';
  const reports = reportCount > 0 && formatCount(reportCount, 'report');
  return [author, reports, `Case ${id}`].filter(Boolean).join(' · ');
}

function formatSubject(target) {
  const parts = target ? [getTargetTitle(target), getTargetByline(target)] : [];
  return parts.filter(Boolean).join(' · ') || 'Deleted by staff';
}

function DecisionListItem({ decision }) {
  const borderColor = useColors().divider;
  const { action, target, reason, createdAt } = decision;
  return (
    <View accessible style={[styles.item, { borderColor }]}>
      <View style={styles.heading}>
        <Text
          variant="overline"
          color={isRestrictingAction(action) ? 'error' : 'onSurfaceVariant'}
          style={styles.outcome}
        >
          {getActionTexts(action, target).outcome}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {formatAge(createdAt)}
        </Text>
      </View>
      <Text variant="rowTitle">{formatSubject(target)}</Text>
      {reason !== '' && <Quotation>{reason}</Quotation>}
      <Text variant="caption" color="onSurfaceVariant">
        {formatDetails(decision)}
      </Text>
    </View>
  );
}

export function DecisionList() {
  return (
    <QueryList
      query={useDecisions()}
      subject="the decision log"
      renderItem={({ item }) => <DecisionListItem decision={item} />}
      empty={
        <EmptyState
          icon={ScrollText}
          title="No decisions yet"
          message="Every decision is listed here with its moderator and reason."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  item: {
    gap: 5,
    marginHorizontal: spacing.page,
    paddingVertical: 14,
    borderBottomWidth: 1,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  outcome: { flex: 1 },
});
