import { StyleSheet, View } from 'react-native';
import { AD_GATE_STATES } from '../components/ads/adGateStates';
import { ArtistShareNote } from '../components/ads/ArtistShareNote';
import { FreeTimeRing } from '../components/ads/FreeTimeRing';
import { useAdGate } from '../components/ads/useAdGate';
import { usePaidTierAction } from '../components/downloads/usePaidTierAction';
import { BottomSheet } from '../components/ui/BottomSheet';
import { Button } from '../components/ui/Button';
import { Text } from '../components/ui/Text';
import { useOverlay } from '../hooks/useOverlay';
import { spacing } from '../theme/tokens';

/** hasPausedPlayback is set when the player opened the gate. Music resumes after the reward. */
export function AdGate({ hasPausedPlayback }) {
  const { close } = useOverlay();
  const { stateName, notice, actions } = useAdGate({ hasPausedPlayback });
  const { onAction: openAccountPage } = usePaidTierAction();
  const {
    title,
    message,
    button,
    closeText = 'Close',
    offersPaidTier,
  } = AD_GATE_STATES[stateName];

  return (
    <BottomSheet header={<FreeTimeRing />}>
      <View style={styles.content}>
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        <Text
          accessibilityLiveRegion="polite"
          color="onSurfaceVariant"
          align="center"
          style={styles.message}
        >
          {message}
        </Text>
        <ArtistShareNote style={styles.note} />
        {Boolean(notice) && (
          <Text
            role="alert"
            variant="caption"
            color="error"
            align="center"
            style={styles.notice}
          >
            {notice}
          </Text>
        )}
        {button && (
          <Button icon={button.icon} isIconFilled {...actions[button.action]}>
            {button.text}
          </Button>
        )}
        <View style={styles.alternatives}>
          {offersPaidTier && openAccountPage && (
            <Button variant="text" onPress={openAccountPage}>
              Listen without ads
            </Button>
          )}
          <Button variant="text" onPress={close}>
            {closeText}
          </Button>
        </View>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingTop: 16 },
  message: { marginTop: 6 },
  note: { marginVertical: 16 },
  notice: { marginBottom: 12 },
  alternatives: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginTop: 6,
  },
});
