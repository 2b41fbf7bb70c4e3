import type { Firestore } from 'firebase-admin/firestore';
import { commonErrors } from '../../../contracts/errors';
import { salonSchema, type Salon, type Team } from '../../../contracts/salons';
import { hasProAccess, userSchema, type User } from '../../../contracts/users';
import { parseDocument } from '../platform/documents';
import { requireProUser } from '../platform/users';
import type { ServerServices } from '../services/ServerServices';

/** Returns every salon that has `userId` in `memberIds`. */
export async function listSalons(firestore: Firestore, userId: string): Promise<Salon[]> {
  const query = firestore.collection('salons').where('memberIds', 'array-contains', userId);
  return (await query.get()).docs.map(snapshot => parseDocument(snapshot, salonSchema));
}

/** Returns the members in joining order, without those whose account is being deleted. */
async function listMembers(firestore: Firestore, salon: Salon): Promise<User[]> {
  const references = salon.memberIds.map(memberId => firestore.doc(`users/${memberId}`));
  return (await firestore.getAll(...references))
    .filter(snapshot => snapshot.exists)
    .map(snapshot => parseDocument(snapshot, userSchema));
}

export async function handleGetTeam({ firestore }: ServerServices, userId: string): Promise<Team> {
  const [user, salons] = await Promise.all([
    requireProUser(firestore, userId),
    listSalons(firestore, userId),
  ]);
  const currentSalon = salons.find(salon => salon.id === user.salonId);
  if (!currentSalon) {
    throw commonErrors.create('not_found', `User ${userId} is not in salon ${user.salonId}`);
  }
  const members = await listMembers(firestore, currentSalon);
  return {
    members: members.map(member => ({
      id: member.id,
      displayName: member.displayName,
      email: member.email,
      hasProAccess: hasProAccess(member),
    })),
    otherSalons: salons
      .filter(salon => salon !== currentSalon)
      .map(({ id, name }) => ({ id, name })),
  };
}
