import { idSchema } from '../../../contracts/common';
import { commonErrors } from '../../../contracts/errors';
import { orderSchema, type Order } from '../../../contracts/orders';
import { useLiveDocument, type LiveData } from '../firebase/liveData';
import { useAccount } from '../session/sessionHooks';

/** Follows one order. `data` is `null` when the account has no order with `orderId`. */
export function useOrder(orderId: string): LiveData<Order | null> {
  const { userId } = useAccount();
  // A deep link can hold any text, and Firestore throws on an invalid path.
  const canRead = userId !== null && idSchema.safeParse(orderId).success;
  const order = useLiveDocument(canRead ? `orders/${orderId}` : null, orderSchema);
  // The rules answer a missing order and another user's order alike.
  const isMissing = !canRead || commonErrors.matches(order.error, 'forbidden');
  return isMissing ? { ...order, data: null, error: null } : order;
}
