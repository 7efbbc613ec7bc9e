import { useState } from 'react';
import { CodeStep } from '../components/onboarding/CodeStep';
import { EmailStep } from '../components/onboarding/EmailStep';
import { OnboardingLayout } from '../components/onboarding/OnboardingLayout';

export function SignInScreen() {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipient) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <OnboardingLayout>
      {isCodeSent ? (
        <CodeStep email={email} onBack={() => setIsCodeSent(false)} />
      ) : (
        <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />
      )}
    </OnboardingLayout>
  );
}
