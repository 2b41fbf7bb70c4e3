import { limit, query, type Query } from 'firebase/firestore';
import { useMemo, useState } from 'react';
import type { z } from 'zod';
import { useLiveQuery, type LiveData } from './liveData';

const FIRST_PAGE_SIZE = 20;

export interface PagedData<Value> extends LiveData<Value[]> {
  loadMore: () => void;
}

/**
 * Follows the first results of a memoized query. Raising the limit reads them all again, so
 * `loadMore` doubles it, which keeps the total reads proportional to the rows shown.
 */
export function usePagedQuery<Value>(baseQuery: Query, schema: z.ZodType<Value>): PagedData<Value> {
  const [maxCount, setMaxCount] = useState(FIRST_PAGE_SIZE);
  const limitedQuery = useMemo(() => query(baseQuery, limit(maxCount)), [baseQuery, maxCount]);
  const result = useLiveQuery(limitedQuery, schema);
  return {
    ...result,
    loadMore: () => {
      if (result.data?.length === maxCount) {
        setMaxCount(maxCount * 2);
      }
    },
  };
}
