import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/connectionStore';
import { removeOutboxEntry, sendOutboxEntry } from '../../discussions/outbox';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** The state of an outbox entry. It renders nothing for a stored message. */
export function DeliveryStatus({ message, align = 'left' }) {
  const isOnline = useIsOnline();
  if (message.status === 'pending') {
    return (
      <Text variant="caption" color="onSurfaceVariant" align={align}>
        Sending…
      </Text>
    );
  }
  if (message.status !== 'failed') {
    return null;
  }
  return (
    <View style={styles.failure}>
      <Text role="alert" variant="caption" color="error" align={align}>
        {['Not sent.', message.refusal?.message].filter(Boolean).join(' ')}
      </Text>
      <View style={[styles.actions, align === 'right' && styles.rightAligned]}>
        {message.refusal?.code !== 'chat_closed' && (
          <Button
            variant="tonal"
            isCompact
            icon={RotateCw}
            disabled={!isOnline}
            onPress={() => sendOutboxEntry(message)}
          >
            Retry
          </Button>
        )}
        <Button
          variant="outlined"
          isCompact
          onPress={() => removeOutboxEntry(message.clientId)}
        >
          Discard
        </Button>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { gap: 6, paddingBottom: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  rightAligned: { justifyContent: 'flex-end' },
});
