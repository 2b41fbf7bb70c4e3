import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AccountScope } from '../../core/session/AccountScope';
import { useAccount } from '../../core/session/sessionHooks';

/** Operations run one at a time, so that a late response cannot replace a newer pending checkout. */
export function useCheckoutMutation<Result>(
  operation: (scope: AccountScope) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): UseMutationResult<Result, Error, void> {
  const scope = useAccount();
  return useMutation({ scope: { id: 'checkout' }, mutationFn: () => operation(scope), onSuccess });
}
