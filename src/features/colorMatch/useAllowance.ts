import { collection, query, where } from 'firebase/firestore';
import { useEffect, useMemo, useState } from 'react';
import { SECOND_MS } from '../../../contracts/durations';
import {
  DAILY_MATCH_ALLOWANCE,
  getQuotaDate,
  getQuotaResetTime,
  matchQuotaSchema,
} from '../../../contracts/shadeMatches';
import { useLiveQuery } from '../../core/firebase/liveData';
import { useServices } from '../../core/services/ServicesContext';
import { useAccount } from '../../core/session/sessionHooks';

/** One timer until the reset would be late after the phone has slept. */
const DATE_POLL_INTERVAL_MS = 15 * SECOND_MS;

export interface Allowance {
  /** `null` until the server has answered. */
  remainingCount: number | null;
  resetTime: number;
}

function useQuotaDate(): string {
  const [date, setDate] = useState(() => getQuotaDate(Date.now()));
  useEffect(() => {
    const interval = setInterval(() => setDate(getQuotaDate(Date.now())), DATE_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return date;
}

export function useAllowance(): Allowance {
  const { firestore } = useServices();
  const { userId } = useAccount();
  const date = useQuotaDate();
  const quotaQuery = useMemo(
    () =>
      query(
        collection(firestore, 'matchQuotas'),
        where('userId', '==', userId),
        where('date', '==', date),
      ),
    [firestore, userId, date],
  );
  const quotas = useLiveQuery(quotaQuery, matchQuotaSchema).data;
  return {
    remainingCount: quotas ? DAILY_MATCH_ALLOWANCE - (quotas[0]?.used ?? 0) : null,
    resetTime: getQuotaResetTime(date),
  };
}
