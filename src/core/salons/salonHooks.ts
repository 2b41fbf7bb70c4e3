import { collection, limit, query, where } from 'firebase/firestore';
import { useMemo } from 'react';
import {
  invitationSchema,
  isInvitationPending,
  salonSchema,
  type Invitation,
  type Salon,
} from '../../../contracts/salons';
import { useLiveDocument, useLiveQuery, type LiveData } from '../firebase/liveData';
import { useServices } from '../services/ServicesContext';
import { useUser } from '../session/sessionHooks';

const MAX_LISTED_INVITATION_COUNT = 100;

/** Follows the salon that the user works in. */
export function useCurrentSalon(): LiveData<Salon | null> {
  const salonId = useUser()?.salonId;
  const salon = useLiveDocument(salonId ? `salons/${salonId}` : null, salonSchema);
  // `useLiveDocument` keeps the previous salon until the next one has loaded.
  return salon.data && salon.data.id !== salonId ? { ...salon, data: undefined } : salon;
}

/** Follows the pending invitations whose `field` equals `value`, or none when it is `undefined`. */
export function useInvitations(
  field: 'email' | 'salonId',
  value: string | undefined,
): Invitation[] {
  const { firestore } = useServices();
  const invitationQuery = useMemo(() => {
    if (value === undefined) {
      return null;
    }
    return query(
      collection(firestore, 'invitations'),
      where(field, '==', value),
      limit(MAX_LISTED_INVITATION_COUNT),
    );
  }, [firestore, field, value]);
  return useLiveQuery(invitationQuery, invitationSchema).data?.filter(isInvitationPending) ?? [];
}
