import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { hasReviewMedia } from '../../api/moderation';
import { openOverlay } from '../../navigation/overlayStore';
import { pausePlayback } from '../../playback/controller';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { getActionTexts, isRestrictingAction } from './getActionTexts';
import { Quotation } from './Quotation';
import { getTargetTitle } from './targets';
import { TargetSummary } from './TargetSummary';

async function openReviewPlayer(target) {
  await pausePlayback();
  openOverlay('ReviewPlayer', { target });
}

function ActionButtons({ target, actions }) {
  if (actions.length === 0) {
    return (
      <Text variant="caption" color="onSurfaceVariant">
        This is yours, so another moderator has to decide.
      </Text>
    );
  }
  return (
    <View style={styles.actions}>
      {actions.map(action => (
        <Button
          key={action}
          variant={isRestrictingAction(action) ? 'tonal' : 'outlined'}
          isCompact
          onPress={() => openOverlay('Decision', { target, action })}
          style={styles.action}
        >
          {getActionTexts(action, target).label}
        </Button>
      ))}
    </View>
  );
}

/** A reported or restricted target with its decisions. children go above the buttons. */
export function TargetCard({ target, availableActions, children }) {
  // A track's text is only its album title.
  const hasQuotation = target.type !== 'track' && target.text !== '';
  return (
    <Card style={styles.card}>
      <TargetSummary
        target={target}
        trailing={
          hasReviewMedia(target) && (
            <IconButton
              icon={Play}
              size={18}
              isFilled
              isOutlined
              label={`Play ${getTargetTitle(target)} for review`}
              onPress={() => openReviewPlayer(target)}
            />
          )
        }
      />
      {hasQuotation && <Quotation>{target.text}</Quotation>}
      {children}
      <ActionButtons target={target} actions={availableActions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, marginHorizontal: spacing.page, marginBottom: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, paddingHorizontal: 10 },
});
