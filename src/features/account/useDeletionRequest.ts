import { collection, query, where } from 'firebase/firestore';
import { useMemo } from 'react';
import { deletionRequestSchema, type DeletionRequest } from '../../../contracts/account';
import { useLiveQuery, type LiveData } from '../../core/firebase/liveData';
import { useServices } from '../../core/services/ServicesContext';
import { useAccount } from '../../core/session/sessionHooks';

/** `data` is `null` when the user has no request. */
export function useDeletionRequest(): LiveData<DeletionRequest | null> {
  const { firestore } = useServices();
  const { userId } = useAccount();
  // The rules deny reading a missing document, and allow an empty query.
  const requestQuery = useMemo(
    () =>
      userId
        ? query(collection(firestore, 'deletionRequests'), where('userId', '==', userId))
        : null,
    [firestore, userId],
  );
  const requests = useLiveQuery(requestQuery, deletionRequestSchema);
  return { ...requests, data: requests.data && (requests.data[0] ?? null) };
}
