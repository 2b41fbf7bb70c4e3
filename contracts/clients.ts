import { z } from 'zod';
import { defineCallable } from './callable';
import { shadeCodeSchema } from './catalog';
import { calendarDateSchema, emptySchema, idSchema, timestampSchema } from './common';
import { defineErrors } from './errors';
import { labeledLineSchema } from './lines';
import { getSalonPrefix, mediaKeySchema } from './media';

// firestore.rules repeats these limits.
export const MAX_CLIENT_NAME_LENGTH = 80;
export const MAX_PHONE_LENGTH = 40;
export const MAX_SERVICE_LENGTH = 80;
export const MAX_CLIENT_TEXT_LENGTH = 4000;
export const MAX_VISIT_LINE_COUNT = 20;
export const MAX_MOVE_UP_WEEKS = 52;

const clientValuesSchema = z.object({
  name: z.string(),
  phone: z.string(),
  email: z.string(),
  notes: z.string(),
  /** `null` follows the method of the last install, and 0 turns the reminder off. */
  moveUpWeeks: z.int().nullable(),
});

const formulaValuesSchema = z.object({ text: z.string() });

const visitValuesSchema = z.object({
  date: calendarDateSchema,
  service: z.string(),
  note: z.string(),
  lines: z.array(labeledLineSchema),
});

const savedShadeValuesSchema = z.object({
  shadeCode: shadeCodeSchema,
  shadeName: z.string(),
  /** Set only by the server, for a shade that came from Color Match. */
  photoKey: mediaKeySchema.nullable(),
});

/** Any subset of the fields that can change after creation. */
const editableValuesSchema = z
  .object({ ...clientValuesSchema.shape, ...formulaValuesSchema.shape, ...visitValuesSchema.shape })
  .partial();
export type EditableValues = z.infer<typeof editableValuesSchema>;
export type EditableField = keyof EditableValues;

const conflictValuesSchema = z.object({
  /** The client, formula or visit that held `overwrittenValues`. */
  targetId: idSchema,
  overwrittenValues: editableValuesSchema,
});

/** Any subset of the fields that the app writes. */
export const entryValuesSchema = editableValuesSchema
  .extend({ ...savedShadeValuesSchema.shape, ...conflictValuesSchema.shape })
  .partial();
export type EntryValues = z.infer<typeof entryValuesSchema>;

const metadataSchema = z.object({
  id: idSchema,
  salonId: idSchema,
  /** Equals `id` for a client. */
  clientId: idSchema,
  createdBy: idSchema,
  /** The display name of `createdBy` at creation. It can be empty. */
  authorName: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** A deleted entry keeps its values, for undo, until it is purged. */
  deletedAt: timestampSchema.nullable(),
});

/** A client, or one of a client's records. */
export const entrySchema = z.discriminatedUnion('kind', [
  metadataSchema.extend({ kind: z.literal('client'), ...clientValuesSchema.shape }),
  metadataSchema.extend({ kind: z.literal('formula'), ...formulaValuesSchema.shape }),
  metadataSchema.extend({ kind: z.literal('visit'), ...visitValuesSchema.shape }),
  metadataSchema.extend({ kind: z.literal('shade'), ...savedShadeValuesSchema.shape }),
  metadataSchema.extend({ kind: z.literal('conflict'), ...conflictValuesSchema.shape }),
]);
export type Entry = z.infer<typeof entrySchema>;

export const ENTRY_KINDS = ['client', 'formula', 'visit', 'shade', 'conflict'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];
export type EntryOfKind<Kind extends EntryKind> = Extract<Entry, { kind: Kind }>;
export type Client = EntryOfKind<'client'>;
export type Formula = EntryOfKind<'formula'>;
export type Visit = EntryOfKind<'visit'>;
export type SavedShade = EntryOfKind<'shade'>;
export type Conflict = EntryOfKind<'conflict'>;

/** Replaces a purged entry. It never expires, so a phone learns of a deletion however late. */
const tombstoneSchema = metadataSchema
  .pick({ id: true, clientId: true, updatedAt: true })
  .extend({ kind: z.literal('tombstone') });

export const clientDocumentSchema = z.union([entrySchema, tombstoneSchema]);
export type ClientDocument = z.infer<typeof clientDocumentSchema>;

/** Subcollections of a salon. All records share one, so that two queries sync a salon. */
export const CLIENT_COLLECTIONS = ['clients', 'clientRecords'] as const;
export type ClientCollection = (typeof CLIENT_COLLECTIONS)[number];

export function getCollectionPath(salonId: string, collection: ClientCollection): string {
  return `salons/${salonId}/${collection}`;
}

export function getEntryPath(salonId: string, kind: EntryKind, entryId: string): string {
  return `${getCollectionPath(salonId, kind === 'client' ? 'clients' : 'clientRecords')}/${entryId}`;
}

export function getClientPhotoPrefix(salonId: string, clientId: string): string {
  return `${getSalonPrefix(salonId)}clients/${clientId}/`;
}

export function getClientPhotoKey(salonId: string, clientId: string, recordId: string): string {
  return `${getClientPhotoPrefix(salonId, clientId)}${recordId}.jpg`;
}

export const clientErrors = defineErrors({
  client_not_found: 'We couldn’t find that client. They may have been deleted.',
  client_edit_not_stored: 'We couldn’t save that on this phone. Free some space and try again.',
});

export const saveMatchToClient = defineCallable({
  name: 'saveMatchToClient',
  request: z.object({ matchId: idSchema, shadeCode: shadeCodeSchema, clientId: idSchema }),
  response: emptySchema,
});

/** Counts the clients of the caller's own salon, or returns 0 when that is the current salon. */
export const countOwnClients = defineCallable({
  name: 'countOwnClients',
  request: emptySchema,
  response: z.object({ clientCount: z.int() }),
});

/** Copies one page of the caller's own clients to the current salon, skipping those already there. */
export const copyOwnClients = defineCallable({
  name: 'copyOwnClients',
  request: z.object({ cursor: idSchema.nullable() }),
  response: z.object({
    copiedCount: z.int(),
    skippedCount: z.int(),
    nextCursor: idSchema.nullable(),
  }),
});
export type CopiedPage = z.infer<typeof copyOwnClients.response>;
