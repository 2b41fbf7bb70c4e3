import { collection, orderBy, query, where, type Query } from 'firebase/firestore';
import { useMemo } from 'react';
import { useServices } from '../services/ServicesContext';
import { useAccount } from '../session/sessionHooks';

/** Returns a memoized query for the signed-in user's documents, newest `timeField` first. */
export function useOwnDocumentsQuery(collectionName: string, timeField: string): Query {
  const { firestore } = useServices();
  const { userId } = useAccount();
  return useMemo(
    () =>
      query(
        collection(firestore, collectionName),
        where('userId', '==', userId),
        orderBy(timeField, 'desc'),
      ),
    [firestore, userId, collectionName, timeField],
  );
}
