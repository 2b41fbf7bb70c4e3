import { z } from 'zod';
import {
  ENTRY_KINDS,
  entrySchema,
  entryValuesSchema,
  type EditableField,
  type EditableValues,
  type Entry,
} from '../../../../contracts/clients';
import { idSchema } from '../../../../contracts/common';

/** One change to one entry. */
export const editSchema = z.object({
  id: idSchema,
  action: z.enum(['create', 'update', 'delete', 'restore']),
  salonId: idSchema,
  clientId: idSchema,
  entryId: idSchema,
  kind: z.enum(ENTRY_KINDS),
  /** Every field for `create`, and only the changed fields for `update`. */
  values: entryValuesSchema,
  /** What the fields of `values` held when the user started an `update`. */
  baseValues: entryValuesSchema,
  authorId: idSchema,
  authorName: z.string(),
  /** Names the client in a notice, when the mirror no longer has it. */
  clientName: z.string(),
  /** By the phone's clock. It is shown until the server sets the real time, and decides nothing. */
  queuedAt: z.number(),
});
export type Edit = z.infer<typeof editSchema>;

export function listFields(values: EditableValues): EditableField[] {
  return Object.keys(values) as EditableField[];
}

export function pickValues(source: object, fields: EditableField[]): EditableValues {
  return Object.fromEntries(fields.map(field => [field, (source as EditableValues)[field]]));
}

/** Returns the fields of `values` that hold something else in `entry`. */
export function listChangedFields(entry: Entry, values: EditableValues): EditableField[] {
  const entryValues = pickValues(entry, listFields(values));
  return listFields(values).filter(
    field => JSON.stringify(entryValues[field]) !== JSON.stringify(values[field]),
  );
}

/** Returns the fields that `edit` writes. `time` is a number, or the server's timestamp sentinel. */
export function getWrittenFields<Time>(edit: Edit, time: Time): Record<string, unknown> {
  switch (edit.action) {
    case 'create':
      return {
        ...edit.values,
        kind: edit.kind,
        salonId: edit.salonId,
        clientId: edit.clientId,
        createdBy: edit.authorId,
        authorName: edit.authorName,
        createdAt: time,
        updatedAt: time,
        deletedAt: null,
      };
    case 'update':
      return { ...edit.values, updatedAt: time };
    case 'delete':
      return { deletedAt: time, updatedAt: time };
    case 'restore':
      return { deletedAt: null, updatedAt: time };
  }
}

/** Returns `entry` after `edit`. Creating an existing entry or changing a missing one does nothing. */
export function applyEdit(entry: Entry | undefined, edit: Edit, time: number): Entry | undefined {
  const isApplicable = edit.action === 'create' ? !entry : entry !== undefined;
  return isApplicable
    ? entrySchema.parse({ ...entry, ...getWrittenFields(edit, time), id: edit.entryId })
    : entry;
}

function planUpdate(edit: Edit, entry: Entry): Edit[] {
  const replacedFields = listChangedFields(entry, edit.values);
  const overwrittenFields = listChangedFields(entry, edit.baseValues).filter(field =>
    replacedFields.includes(field),
  );
  if (overwrittenFields.length === 0) {
    return [edit];
  }
  const values = { targetId: entry.id, overwrittenValues: pickValues(entry, overwrittenFields) };
  return [edit, { ...edit, action: 'create', kind: 'conflict', entryId: edit.id, values }];
}

/**
 * Returns the writes that commit `edit`, given its entry and its client as the server has them, or
 * `null` when either was deleted meanwhile. Overwritten values are kept in a conflict record.
 */
export function planWrites(
  edit: Edit,
  entry: Entry | undefined,
  client: Entry | undefined,
): Edit[] | null {
  const isEntryLive = entry?.deletedAt === null;
  const isParentLive = edit.kind === 'client' || client?.deletedAt === null;
  if (edit.action === 'delete') {
    return isEntryLive ? [edit] : [];
  }
  if (!isParentLive) {
    return null;
  }
  switch (edit.action) {
    case 'create':
      return [edit];
    case 'restore':
      return entry ? [edit] : null;
    case 'update':
      return isEntryLive ? planUpdate(edit, entry) : null;
  }
}
