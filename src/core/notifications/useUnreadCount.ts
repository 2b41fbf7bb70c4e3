import { collection, limit, query, where } from 'firebase/firestore';
import { useMemo } from 'react';
import { emptySchema } from '../../../contracts/common';
import { MAX_BADGE_COUNT } from '../../ui/IconButton';
import { useLiveQuery } from '../firebase/liveData';
import { useServices } from '../services/ServicesContext';
import { useAccount } from '../session/sessionHooks';

/** Counts no further than the badge can show. Firestore shares one listener among equal queries. */
export function useUnreadCount(): number {
  const { firestore } = useServices();
  const { userId } = useAccount();
  const unreadQuery = useMemo(() => {
    if (userId === null) {
      return null;
    }
    return query(
      collection(firestore, 'notifications'),
      where('userId', '==', userId),
      where('read', '==', false),
      limit(MAX_BADGE_COUNT + 1),
    );
  }, [firestore, userId]);
  return useLiveQuery(unreadQuery, emptySchema).data?.length ?? 0;
}
