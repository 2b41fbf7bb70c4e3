import type {
  Client,
  Conflict,
  Entry,
  Formula,
  SavedShade,
  Visit,
} from '../../../../contracts/clients';
import { applyEdit, type Edit } from './edits';

/** A client with its records, newest first, and with the waiting edits applied. */
export interface ClientProfile {
  client: Client;
  formulas: Formula[];
  visits: Visit[];
  shades: SavedShade[];
  conflicts: Conflict[];
  /** The entries that have a waiting edit. */
  pendingEntryIds: string[];
}

/** Returns `null` when the client is deleted or missing. */
export function buildProfile(storedEntries: Entry[], edits: Edit[]): ClientProfile | null {
  const entriesById = new Map(storedEntries.map(entry => [entry.id, entry]));
  for (const edit of edits) {
    const entry = applyEdit(entriesById.get(edit.entryId), edit, edit.queuedAt);
    if (entry) {
      entriesById.set(entry.id, entry);
    }
  }
  const entries = [...entriesById.values()]
    .filter(entry => entry.deletedAt === null)
    .sort((first, second) => second.createdAt - first.createdAt);
  const client = entries.find(entry => entry.kind === 'client');
  if (!client) {
    return null;
  }
  return {
    client,
    formulas: entries.filter(entry => entry.kind === 'formula'),
    visits: entries
      .filter(entry => entry.kind === 'visit')
      .sort((first, second) => Date.parse(second.date) - Date.parse(first.date)),
    shades: entries.filter(entry => entry.kind === 'shade'),
    conflicts: entries.filter(entry => entry.kind === 'conflict'),
    pendingEntryIds: edits.map(edit => edit.entryId),
  };
}
