import User from 'lucide-react-native/icons/user';
import { useMe, useUpdateMe } from '../../api/me';
import { FormError } from '../form/FormError';
import { FormField } from '../form/FormField';
import { useServerForm } from '../form/useServerForm';
import { Button } from '../ui/Button';

export function DisplayNameForm({ submitText, onSaved }) {
  const { displayName } = useMe();
  const update = useUpdateMe({ meta: { hasInlineError: true } });
  const form = useServerForm({
    defaultValues: { displayName },
    onSubmit: async changes => {
      await update.mutateAsync(changes);
      onSaved?.();
    },
  });

  return (
    <>
      <FormField
        control={form.control}
        name="displayName"
        rules={{ validate: name => name.trim() !== '' || 'Enter a name.' }}
        label="Display name"
        icon={User}
        autoComplete="nickname"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <FormError message={form.formError} />
      <Button isPending={form.isSubmitting} onPress={form.submit}>
        {submitText}
      </Button>
    </>
  );
}
