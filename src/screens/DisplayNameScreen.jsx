import { DisplayNameForm } from '../components/onboarding/DisplayNameForm';
import { OnboardingLayout } from '../components/onboarding/OnboardingLayout';
import { StepHeading } from '../components/onboarding/StepHeading';
import { Button } from '../components/ui/Button';
import { signOut } from '../session/authentication';

export function DisplayNameScreen() {
  return (
    <OnboardingLayout>
      <StepHeading title="What should we call you?">
        People see this name on your posts. They never see your email.
      </StepHeading>
      <DisplayNameForm submitText="Continue" />
      <Button variant="text" onPress={signOut}>
        Use another account
      </Button>
    </OnboardingLayout>
  );
}
