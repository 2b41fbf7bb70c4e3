import { runTransaction, type Transaction } from 'firebase/firestore';
import { commonErrors } from '../../../contracts/errors';
import { useServices } from '../services/ServicesContext';
import { useIsOnline } from '../session/sessionHooks';
import { toAppError } from './documents';

/**
 * Returns a function that commits `write` or rejects with an `AppError`. It uses a transaction,
 * because a plain write never settles while the server is unreachable.
 */
export function useCommitWrite(): (write: (transaction: Transaction) => unknown) => Promise<void> {
  const { firestore } = useServices();
  const isOnline = useIsOnline();

  return async write => {
    if (!isOnline) {
      throw commonErrors.create('offline', 'A Firestore transaction needs a connection');
    }
    await runTransaction(firestore, async transaction => void write(transaction)).catch(
      (error: unknown) => {
        throw toAppError(error);
      },
    );
  };
}
