import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { requestSignInCode, signIn } from '../../session/authentication';
import { showSnackbar } from '../../utils/snackbar';
import { CODE_LENGTH, CodeField } from '../form/CodeField';
import { FormError } from '../form/FormError';
import { Button } from '../ui/Button';
import { StepHeading } from './StepHeading';

export function CodeStep({ email, onBack }) {
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: signIn,
    meta: { hasInlineError: true },
  });
  const resend = useMutation({
    mutationFn: () => requestSignInCode({ email }),
    onSuccess: () => {
      setCode('');
      verification.reset();
      showSnackbar('We sent you a new code.');
    },
  });

  useBackButton(onBack);

  function handleChange(nextCode) {
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) {
      verification.mutate({ email, code: nextCode });
    }
  }

  return (
    <>
      <StepHeading title="Check your email">
        We sent a code to {email}. It works for 10 minutes.
      </StepHeading>
      <CodeField
        value={code}
        onChange={handleChange}
        hasError={verification.isError}
      />
      <FormError message={verification.error?.message} />
      <Button
        disabled={code.length < CODE_LENGTH}
        isPending={verification.isPending}
        onPress={() => verification.mutate({ email, code })}
      >
        Sign in
      </Button>
      <View style={styles.alternatives}>
        <Button variant="text" isCompact onPress={onBack}>
          Change email
        </Button>
        <Button
          variant="text"
          isCompact
          isPending={resend.isPending}
          onPress={() => resend.mutate()}
        >
          Send a new code
        </Button>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  alternatives: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
  },
});
