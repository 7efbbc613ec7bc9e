import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { REWARD_MINUTES } from '../../ads/rules';
import { useOverlay } from '../../hooks/useOverlay';
import { openOverlay } from '../../navigation/overlayStore';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function SponsorVideoHeader({ adView }) {
  const { close } = useOverlay();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="overline" color="onSurfaceVariant">
          Sponsored
        </Text>
        <Text role="heading" variant="cardTitle" numberOfLines={2}>
          {adView.sponsorName}
        </Text>
      </View>
      <IconButton
        icon={Flag}
        size={20}
        label="Report this ad"
        onPress={() =>
          openOverlay('Report', {
            targetType: 'ad',
            targetId: adView.adId,
            title: adView.sponsorName,
          })
        }
      />
      <IconButton
        icon={X}
        label="Close video"
        onPress={() =>
          openOverlay('ConfirmDialog', {
            title: 'Close the video?',
            message: `You'd miss out on your ${REWARD_MINUTES} minutes.`,
            confirmText: 'Close anyway',
            cancelText: 'Keep watching',
            onConfirm: close,
          })
        }
      />
    </View>
  );
}

export function SponsorVideoFooter({
  positionSec,
  durationSec,
  isPaused,
  onPauseChange,
}) {
  const secondsLeft = Math.max(Math.ceil(durationSec - positionSec), 1);
  return (
    <View style={styles.row}>
      <View style={[styles.texts, styles.progress]}>
        <Text variant="label" isTabular>
          {REWARD_MINUTES} minutes unlock in {secondsLeft} s
        </Text>
        <ProgressBar progress={positionSec / durationSec} />
      </View>
      <IconButton
        icon={isPaused ? Play : Pause}
        isFilled
        size={20}
        label={isPaused ? 'Play video' : 'Pause video'}
        onPress={() => onPauseChange(!isPaused)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 8,
    paddingLeft: spacing.page,
    paddingRight: 8,
  },
  texts: { flex: 1 },
  progress: { gap: 8, paddingRight: 8 },
});
