import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { commonErrors } from '../../../contracts/errors';
import {
  invitationSchema,
  salonErrors,
  salonSchema,
  type Invitation,
  type Salon,
} from '../../../contracts/salons';
import { hasProAccess, userSchema, type User } from '../../../contracts/users';
import { parseDocument } from '../platform/documents';
import { createSoloSalon } from './createOwnSalon';

const DEFAULT_SALON_NAME = 'My salon';

/** A user and that user's current salon. */
export interface Membership {
  user: User;
  salon: Salon;
}

/**
 * The reads and writes of one change to a team. Every change keeps these invariants:
 * - `salonId` names a salon that lists the user in `memberIds`, and `ownSalonId` one they own.
 * - A salon with several members, or with invitations, is the current salon of all its members.
 *
 * Firestore requires every `read…` call to precede the first write.
 */
export class SalonTransaction {
  constructor(
    private readonly firestore: Firestore,
    private readonly transaction: Transaction,
  ) {}

  /** Resolves `null` when the account has been deleted. */
  async readUser(userId: string): Promise<User | null> {
    const snapshot = await this.transaction.get(this.firestore.doc(`users/${userId}`));
    return snapshot.exists ? parseDocument(snapshot, userSchema) : null;
  }

  async readSalon(salonId: string): Promise<Salon> {
    const snapshot = await this.transaction.get(this.firestore.doc(`salons/${salonId}`));
    return parseDocument(snapshot, salonSchema);
  }

  /** Rejects with `pro_access_required` unless the user has Pro Access. */
  async readMembership(userId: string): Promise<Membership> {
    const user = await this.readUser(userId);
    if (!user?.salonId || !hasProAccess(user)) {
      throw commonErrors.create('pro_access_required', `User ${userId} has no Pro Access`);
    }
    return { user, salon: await this.readSalon(user.salonId) };
  }

  /** Like `readMembership`, and rejects with `not_salon_owner` for any other member. */
  async readOwnership(userId: string): Promise<Membership> {
    const membership = await this.readMembership(userId);
    if (membership.salon.ownerUserId !== userId) {
      throw salonErrors.create('not_salon_owner', `User ${userId} does not own their salon`);
    }
    return membership;
  }

  /** Rejects with `not_member` unless `memberId` is a member of `salon` other than its owner. */
  async readTeammate(salon: Salon, memberId: string): Promise<User> {
    const isTeammate = memberId !== salon.ownerUserId && salon.memberIds.includes(memberId);
    const teammate = isTeammate ? await this.readUser(memberId) : null;
    if (!teammate) {
      throw salonErrors.create('not_member', `memberId is not a teammate in salon ${salon.id}`);
    }
    return teammate;
  }

  async readInvitation(invitationId: string): Promise<Invitation | null> {
    const snapshot = await this.transaction.get(this.firestore.doc(`invitations/${invitationId}`));
    return snapshot.exists ? parseDocument(snapshot, invitationSchema) : null;
  }

  /** Includes expired invitations. */
  async readInvitations(salonId: string): Promise<Invitation[]> {
    const query = this.firestore.collection('invitations').where('salonId', '==', salonId);
    const { docs } = await this.transaction.get(query);
    return docs.map(snapshot => parseDocument(snapshot, invitationSchema));
  }

  updateUser(userId: string, fields: Partial<Pick<User, 'salonId' | 'ownSalonId'>>): void {
    this.transaction.update(this.firestore.doc(`users/${userId}`), fields);
  }

  updateSalon(salonId: string, fields: Partial<Omit<Salon, 'id'>>): void {
    this.transaction.update(this.firestore.doc(`salons/${salonId}`), fields);
  }

  /** Returns the new salon's ID. */
  createSalon(userId: string): string {
    return createSoloSalon(this.firestore, this.transaction, userId, DEFAULT_SALON_NAME);
  }

  addMember(salonId: string, userId: string): void {
    const memberIds = FieldValue.arrayUnion(userId);
    this.transaction.update(this.firestore.doc(`salons/${salonId}`), { memberIds });
  }

  removeMember(salonId: string, userId: string): void {
    const memberIds = FieldValue.arrayRemove(userId);
    this.transaction.update(this.firestore.doc(`salons/${salonId}`), { memberIds });
  }

  setInvitation({ id, expiresAt, ...fields }: Invitation): void {
    const document = { ...fields, expiresAt: new Date(expiresAt) };
    this.transaction.set(this.firestore.doc(`invitations/${id}`), document);
  }

  deleteInvitations(invitations: Invitation[]): void {
    for (const { id } of invitations) {
      this.transaction.delete(this.firestore.doc(`invitations/${id}`));
    }
  }
}

export function runSalonTransaction<Result>(
  firestore: Firestore,
  update: (transaction: SalonTransaction) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(transaction =>
    update(new SalonTransaction(firestore, transaction)),
  );
}
