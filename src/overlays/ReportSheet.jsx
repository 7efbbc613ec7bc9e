import { fileReport } from '../api/reports';
import { FormError } from '../components/form/FormError';
import { FormField } from '../components/form/FormField';
import { RadioField } from '../components/form/RadioField';
import { SheetForm } from '../components/form/SheetForm';
import { useSheetForm } from '../components/form/useSheetForm';
import { Quotation } from '../components/moderation/Quotation';
import {
  DETAILS_MAX_LENGTH,
  joinReason,
  OTHER_REASON,
  REPORT_FORMS,
} from '../components/moderation/reportReasons';
import { Button } from '../components/ui/Button';
import { Text } from '../components/ui/Text';
import { showSnackbar } from '../utils/snackbar';

function validateDetails(details, { presetReason }) {
  const isMissing = presetReason === OTHER_REASON && details.trim() === '';
  return !isMissing || 'Tell the moderators what is wrong.';
}

export function ReportSheet({ targetType, targetId, title }) {
  const {
    heading,
    question = "What's wrong with it?",
    reasons,
  } = REPORT_FORMS[targetType];
  const form = useSheetForm({
    draftKey: `report:${targetType}:${targetId}`,
    defaultValues: { presetReason: '', details: '' },
    onSubmit: async values => {
      await fileReport({ targetType, targetId, reason: joinReason(values) });
      showSnackbar('Report sent. A moderator will review it.');
    },
  });
  const areDetailsRequired = form.watch('presetReason') === OTHER_REASON;

  return (
    <SheetForm title={heading}>
      {Boolean(title) && <Quotation numberOfLines={2}>{title}</Quotation>}
      <RadioField
        control={form.control}
        name="presetReason"
        rules={{ required: 'Choose a reason.', deps: 'details' }}
        label={question}
        options={[...reasons, OTHER_REASON]}
      />
      <FormField
        control={form.control}
        name="details"
        rules={{ validate: validateDetails }}
        label={areDetailsRequired ? 'Details' : 'Details (optional)'}
        maxLength={DETAILS_MAX_LENGTH}
        multiline
      />
      <FormError message={form.formError} />
      <Button isPending={form.isSubmitting} onPress={form.submit}>
        Send report
      </Button>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        Only moderators see your report.
      </Text>
    </SheetForm>
  );
}
