import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBottomInset, useSafeBottomInset } from '../../hooks/useBottomInset';
import { useHasOverlay } from '../../navigation/overlayStore';
import { radii, typography } from '../../theme/tokens';
import { hideSnackbar, useSnackbarStore } from '../../utils/snackbar';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 6000;

export function SnackbarHost() {
  const snackbar = useSnackbarStore(state => state.snackbar);
  const barsInset = useBottomInset();
  const safeInset = useSafeBottomInset();
  // An overlay covers the bottom bars.
  const paddingBottom = useHasOverlay() ? safeInset : barsInset;
  useAnnouncement(snackbar?.message);

  if (!snackbar) {
    return null;
  }
  const { id, message, action } = snackbar;
  return (
    <Snackbar
      key={id}
      visible
      duration={action ? DURATION_WITH_ACTION_MS : DURATION_MS}
      onDismiss={hideSnackbar}
      action={action && { ...action, labelStyle: typography.label }}
      wrapperStyle={[styles.wrapper, { paddingBottom }]}
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { paddingHorizontal: 6 },
  snackbar: { borderRadius: radii.input },
});
