import { useForm } from 'react-hook-form';

/**
 * A react-hook-form form whose onSubmit calls the API. A refusal appears beside
 * the field that it names, or else as formError.
 */
export function useServerForm({ onSubmit, ...options }) {
  const form = useForm(options);
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldName = Object.keys(error.fieldErrors ?? {}).find(
        name => name in values,
      );
      form.setError(fieldName ?? 'root.server', {
        message: fieldName ? error.fieldErrors[fieldName] : error.message,
      });
    }
  });

  return {
    ...form,
    isSubmitting,
    formError: errors.root?.server?.message,
    submit: () => !isSubmitting && submit(),
  };
}
