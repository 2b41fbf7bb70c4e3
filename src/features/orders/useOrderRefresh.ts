import { useQuery } from '@tanstack/react-query';
import { refreshOrders } from '../../../contracts/orderSync';
import { useAccess, useAccount } from '../../core/session/sessionHooks';
import { showErrorToast } from '../../ui/toast';

/**
 * Asks the server for the store's latest changes on mount, and returns a function that asks again.
 * Only that function reports a failure, because the orders on screen stay live without it.
 */
export function useOrderRefresh(): () => Promise<void> {
  const { callFunction } = useAccount();
  const isPro = useAccess() === 'pro';
  const { refetch } = useQuery({
    queryKey: ['orderRefresh'],
    queryFn: () => callFunction(refreshOrders, {}),
    enabled: isPro,
  });
  return async () => {
    if (isPro) {
      await refetch({ throwOnError: true }).catch(showErrorToast);
    }
  };
}
