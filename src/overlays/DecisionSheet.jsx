import { recordDecision } from '../api/moderation';
import { FormError } from '../components/form/FormError';
import { FormField } from '../components/form/FormField';
import { SheetForm } from '../components/form/SheetForm';
import { useSheetForm } from '../components/form/useSheetForm';
import {
  getActionTexts,
  isRestrictingAction,
} from '../components/moderation/getActionTexts';
import { TargetSummary } from '../components/moderation/TargetSummary';
import { Button } from '../components/ui/Button';
import { Text } from '../components/ui/Text';
import { showSnackbar } from '../utils/snackbar';

const REASON_MAX_LENGTH = 300;

export function DecisionSheet({ target, action }) {
  const { label, outcome, effect } = getActionTexts(action, target);
  const isRestricting = isRestrictingAction(action);
  const form = useSheetForm({
    draftKey: `${action}:${target.type}:${target.id}`,
    defaultValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      await recordDecision({ target, action, reason });
      showSnackbar(`${outcome}.`);
    },
  });

  function validateReason(reason) {
    return !isRestricting || reason.trim() !== '' || 'Give a reason.';
  }

  return (
    <SheetForm title={`${label}?`}>
      <TargetSummary target={target} />
      <Text color="onSurfaceVariant">{effect}</Text>
      <FormField
        control={form.control}
        name="reason"
        rules={{ validate: validateReason }}
        label={isRestricting ? 'Reason' : 'Reason (optional)'}
        maxLength={REASON_MAX_LENGTH}
        multiline
      />
      {isRestricting && target.owner && (
        <Text variant="caption" color="onSurfaceVariant">
          We email them your reason and how to appeal.
        </Text>
      )}
      <FormError message={form.formError} />
      <Button
        variant={isRestricting ? 'destructive' : 'filled'}
        isPending={form.isSubmitting}
        onPress={form.submit}
      >
        {label}
      </Button>
    </SheetForm>
  );
}
