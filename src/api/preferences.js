import { useMutationState } from '@tanstack/react-query';
import { useMe, useUpdateMe } from './me';

const MUTATION_KEY = ['me', 'preferences'];

/**
 * Returns [me, updatePreferences]. me includes the changes that are still being
 * sent, so a change shows at once and disappears if its request fails.
 */
export function usePreferences() {
  const me = useMe();
  // The scope sends requests one at a time, so the last tap wins.
  const update = useUpdateMe({
    mutationKey: MUTATION_KEY,
    scope: { id: 'preferences' },
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: mutation => mutation.state.variables,
  });
  return [Object.assign({}, me, ...pendingChanges), update.mutate];
}
