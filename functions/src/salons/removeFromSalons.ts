import type { Firestore } from 'firebase-admin/firestore';
import { getSalonPrefix } from '../../../contracts/media';
import type { Salon } from '../../../contracts/salons';
import { hasProAccess } from '../../../contracts/users';
import { removeObjects } from '../services/ObjectStorage';
import type { ServerServices } from '../services/ServerServices';
import { listSalons } from './getTeam';
import { notifyNewOwner } from './salonNotifications';
import { runSalonTransaction } from './SalonTransaction';

/**
 * Removes `userId` from a team, and returns the salon as it is afterwards. Returns `null`, and
 * changes nothing, when there is no other member.
 */
function removeFromTeam(
  firestore: Firestore,
  salonId: string,
  userId: string,
): Promise<Salon | null> {
  return runSalonTransaction(firestore, async transaction => {
    const salon = await transaction.readSalon(salonId);
    const memberIds = salon.memberIds.filter(memberId => memberId !== userId);
    const [earliestMemberId] = memberIds;
    if (!earliestMemberId) {
      return null;
    }
    let { ownerUserId } = salon;
    if (ownerUserId === userId) {
      const members = await Promise.all(memberIds.map(memberId => transaction.readUser(memberId)));
      ownerUserId = members.find(member => member && hasProAccess(member))?.id ?? earliestMemberId;
    }
    transaction.updateSalon(salonId, { memberIds, ownerUserId });
    return { ...salon, memberIds, ownerUserId };
  });
}

/** Deletes the salon's document last, because a rerun finds the rest through it. */
async function deleteSalon({ firestore, storage }: ServerServices, salonId: string): Promise<void> {
  const reference = firestore.doc(`salons/${salonId}`);
  for (const subcollection of await reference.listCollections()) {
    await firestore.recursiveDelete(subcollection);
  }
  await removeObjects(storage, getSalonPrefix(salonId));
  await reference.delete();
}

/**
 * For account deletion, after the user's document is gone. A team keeps its clients and passes to
 * its earliest approved member. A solo salon is deleted. Safe to call again.
 */
export async function removeFromSalons(services: ServerServices, userId: string): Promise<void> {
  for (const salon of await listSalons(services.firestore, userId)) {
    const remainingTeam = await removeFromTeam(services.firestore, salon.id, userId);
    if (!remainingTeam) {
      await deleteSalon(services, salon.id);
    } else if (salon.ownerUserId === userId) {
      await notifyNewOwner(services, remainingTeam, remainingTeam.ownerUserId);
    }
  }
}
