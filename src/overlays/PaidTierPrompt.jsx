import { StyleSheet } from 'react-native';
import { PaidTierNotice } from '../components/downloads/PaidTierNotice';
import { BottomSheet } from '../components/ui/BottomSheet';
import { Button } from '../components/ui/Button';
import { useOverlay } from '../hooks/useOverlay';

export function PaidTierPrompt() {
  const { close } = useOverlay();
  return (
    <BottomSheet>
      <PaidTierNotice />
      <Button variant="text" onPress={close} style={styles.dismiss}>
        Not now
      </Button>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  dismiss: { alignSelf: 'center', marginTop: -24 },
});
