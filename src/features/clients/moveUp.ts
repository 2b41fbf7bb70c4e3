import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { Method } from '../../../contracts/catalog';
import type { Visit } from '../../../contracts/clients';
import { formatCount } from '../../../contracts/format';
import type { Catalog } from '../../core/catalog/Catalog';
import type { ClientProfile } from './sync/ClientProfile';

const DUE_SOON_DAY_COUNT = 14;

/** Wefts and tapes move up after 6–8 weeks, and K-tips are replaced after 12–20. */
const MOVE_UP_WEEKS: Record<Method, number | null> = {
  volume_weft: 8,
  thin_weft: 8,
  tape_weft: 8,
  tape_in: 8,
  k_tip: 16,
  bulk: null,
  clip_in: null,
};

const FITTING_SERVICE_PATTERN = /move[\s-]?up|install|maintenance/i;
const REMOVAL_SERVICE_PATTERN = /remov|take[\s-]?(out|down)/i;

/** Returns the latest visit that used hair. */
export function findLastInstall({ visits }: ClientProfile): Visit | undefined {
  return visits.find(visit => visit.lines.length > 0);
}

function getMoveUpWeeks(profile: ClientProfile, catalog: Catalog | undefined): number {
  const methodWeeks = (findLastInstall(profile)?.lines ?? []).flatMap(line => {
    const method = catalog?.itemsByVariantId.get(line.variantId)?.product.method;
    return (method && MOVE_UP_WEEKS[method]) ?? [];
  });
  return profile.client.moveUpWeeks ?? (methodWeeks.length > 0 ? Math.min(...methodWeeks) : 0);
}

function isFitting(visit: Visit): boolean {
  return visit.lines.length > 0 || FITTING_SERVICE_PATTERN.test(visit.service);
}

/** Counts from the latest install or move-up. Returns `null` after a removal or with no interval. */
export function getMoveUpDate(profile: ClientProfile, catalog: Catalog | undefined): Date | null {
  const weeks = getMoveUpWeeks(profile, catalog);
  const visit = profile.visits.find(
    candidate => isFitting(candidate) || REMOVAL_SERVICE_PATTERN.test(candidate.service),
  );
  return visit && isFitting(visit) && weeks > 0 ? addWeeks(parseISO(visit.date), weeks) : null;
}

/** True when `moveUpDate` has passed or is at most `DUE_SOON_DAY_COUNT` days after `today`. */
export function isDueSoon(moveUpDate: Date | null, today: Date): moveUpDate is Date {
  return moveUpDate !== null && differenceInCalendarDays(moveUpDate, today) <= DUE_SOON_DAY_COUNT;
}

export interface DueStatus {
  label: string;
  tone: 'danger' | 'warning' | 'neutral';
}

export function getDueStatus(moveUpDate: Date, today: Date): DueStatus {
  const dayCount = differenceInCalendarDays(moveUpDate, today);
  const absoluteDayCount = Math.abs(dayCount);
  const duration =
    absoluteDayCount > DUE_SOON_DAY_COUNT
      ? formatCount(Math.round(absoluteDayCount / 7), 'week')
      : formatCount(absoluteDayCount, 'day');
  if (dayCount < 0) {
    return { label: `${duration} overdue`, tone: 'danger' };
  }
  return {
    label: dayCount === 0 ? 'Due today' : `Due in ${duration}`,
    tone: dayCount <= DUE_SOON_DAY_COUNT ? 'warning' : 'neutral',
  };
}
