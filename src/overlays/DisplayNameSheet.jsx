import { SheetForm } from '../components/form/SheetForm';
import { DisplayNameForm } from '../components/onboarding/DisplayNameForm';
import { Text } from '../components/ui/Text';
import { useOverlay } from '../hooks/useOverlay';

export function DisplayNameSheet() {
  const { close } = useOverlay();
  return (
    <SheetForm title="Change your name">
      <Text color="onSurfaceVariant">
        Others see it on your posts and on leaderboards.
      </Text>
      <DisplayNameForm submitText="Save" onSaved={close} />
    </SheetForm>
  );
}
