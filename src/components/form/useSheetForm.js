import { useEffect } from 'react';
import { useOverlay } from '../../hooks/useOverlay';
import { createStore } from '../../storage/createStore';
import { useServerForm } from './useServerForm';

/** Unsent values by draftKey, in memory only. */
const useSheetDraftStore = createStore({});

/**
 * useServerForm for a sheet, which closes after onSubmit resolves. A stray tap
 * or drag also closes a sheet, so the values return when draftKey opens again.
 */
export function useSheetForm({ draftKey, defaultValues, onSubmit }) {
  const { close } = useOverlay();
  const form = useServerForm({
    defaultValues: useSheetDraftStore.getState()[draftKey] ?? defaultValues,
    onSubmit: async values => {
      await onSubmit(values);
      useSheetDraftStore.setState({ [draftKey]: undefined });
      close();
    },
  });

  const { watch } = form;
  useEffect(() => {
    const subscription = watch(values =>
      useSheetDraftStore.setState({ [draftKey]: { ...values } }),
    );
    return () => subscription.unsubscribe();
  }, [watch, draftKey]);

  return form;
}
