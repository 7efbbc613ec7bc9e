import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet, View } from 'react-native';
import { getServerUrl } from '../../api/client';
import { requestSignInCode } from '../../session/authentication';
import { openUrl } from '../../utils/openUrl';
import { FormError } from '../form/FormError';
import { FormField } from '../form/FormField';
import { useServerForm } from '../form/useServerForm';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { StepHeading } from './StepHeading';

function LegalLink({ urlPath, children }) {
  return (
    <Text
      role="link"
      variant="caption"
      color="onSurfaceVariant"
      onPress={() => openUrl(getServerUrl(urlPath))}
      style={styles.link}
    >
      {children}
    </Text>
  );
}

export function EmailStep({ initialEmail, onCodeSent }) {
  const form = useServerForm({
    defaultValues: { email: initialEmail },
    onSubmit: async values => {
      const email = values.email.trim();
      await requestSignInCode({ email });
      onCodeSent(email);
    },
  });

  return (
    <>
      <StepHeading title="Sign in or join">
        We'll email you a six-digit code. No password to remember.
      </StepHeading>
      <FormField
        control={form.control}
        name="email"
        rules={{ required: 'Enter your email address.' }}
        label="Email"
        icon={Mail}
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <FormError message={form.formError} />
      <Button isPending={form.isSubmitting} onPress={form.submit}>
        {form.formError ? 'Try again' : 'Email me a code'}
      </Button>
      <View style={styles.promise}>
        <Icon source={BadgeCheck} size={16} color="secondary" />
        <Text weight="medium" color="secondary" style={styles.promiseText}>
          Every track is made by people
        </Text>
      </View>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        By continuing you accept the{' '}
        <LegalLink urlPath="/terms">Terms</LegalLink> and{' '}
        <LegalLink urlPath="/privacy">Privacy Policy</LegalLink>.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  promise: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: 6,
  },
  promiseText: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});
