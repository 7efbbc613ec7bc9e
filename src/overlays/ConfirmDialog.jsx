import { useMutation } from '@tanstack/react-query';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { FormError } from '../components/form/FormError';
import { Button } from '../components/ui/Button';
import { Text } from '../components/ui/Text';
import { useOverlay } from '../hooks/useOverlay';
import { radii, spacing } from '../theme/tokens';

/** Stays open, showing progress and then any error, until onConfirm resolves. */
export function ConfirmDialog({
  title,
  message,
  confirmText,
  cancelText = 'Cancel',
  isDestructive,
  onConfirm,
}) {
  const { isClosing, close } = useOverlay();
  const confirmation = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: close,
    meta: { hasInlineError: true },
  });

  return (
    <Dialog visible={!isClosing} onDismiss={close} style={styles.dialog}>
      <ScrollView
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="sectionTitle">
          {title}
        </Text>
        <Text color="onSurfaceVariant" style={styles.message}>
          {message}
        </Text>
        <FormError message={confirmation.error?.message} />
        <Button
          variant={isDestructive ? 'destructive' : 'filled'}
          isPending={confirmation.isPending}
          onPress={() => confirmation.mutate()}
        >
          {confirmText}
        </Button>
        <Button variant="text" onPress={close}>
          {cancelText}
        </Button>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', borderRadius: radii.sheet },
  scroller: { flexGrow: 0 },
  content: { gap: 6, paddingHorizontal: spacing.page, paddingBottom: 12 },
  message: { marginBottom: 12 },
});
