import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { useMemo, useState } from 'react';
import { shadeMatchSchema, type ShadeMatch } from '../../../contracts/shadeMatches';
import { useLiveQuery, type LiveData } from '../../core/firebase/liveData';
import { useServices } from '../../core/services/ServicesContext';
import { useAccount } from '../../core/session/sessionHooks';

const PAGE_SIZE = 15;

/** Follows the user's matches, newest first. */
export function usePastMatches(): LiveData<ShadeMatch[]> & { loadNextPage: () => void } {
  const { firestore } = useServices();
  const { userId } = useAccount();
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const matchesQuery = useMemo(
    () =>
      query(
        collection(firestore, 'shadeMatches'),
        where('userId', '==', userId),
        orderBy('createdAt', 'desc'),
        limit(maxCount),
      ),
    [firestore, userId, maxCount],
  );
  const matches = useLiveQuery(matchesQuery, shadeMatchSchema);

  function loadNextPage(): void {
    if (matches.data?.length === maxCount) {
      setMaxCount(maxCount + PAGE_SIZE);
    }
  }
  return { ...matches, loadNextPage };
}
