import type {
  EditableField,
  EditableValues,
  Entry,
  EntryKind,
  EntryValues,
} from '../../../contracts/clients';
import { formatCount } from '../../../contracts/format';
import type { LabeledLine } from '../../../contracts/lines';
import { formatDate } from '../../core/dates';

export const KIND_LABELS: Record<EntryKind, string> = {
  client: 'Client',
  formula: 'Formula',
  visit: 'Visit',
  shade: 'Shade',
  conflict: 'Notice',
};

const FIELD_LABELS: Record<EditableField, string> = {
  name: 'Name',
  phone: 'Phone',
  email: 'Email',
  notes: 'Notes',
  moveUpWeeks: 'Move-up',
  text: 'Formula',
  date: 'Visit date',
  service: 'Service',
  note: 'Visit note',
  lines: 'Hair used',
};

export function describeMoveUpWeeks(weeks: number | null): string {
  if (weeks === null) {
    return 'By method';
  }
  return weeks === 0 ? 'No reminder' : `Every ${formatCount(weeks, 'week')}`;
}

/** Returns "2 packs of Honey Melt · 22″ · Volume weft" for each line. */
export function describeLines(lines: LabeledLine[]): string {
  return lines.map(line => `${formatCount(line.quantity, 'pack')} of ${line.label}`).join('\n');
}

function formatValue(value: Exclude<EditableValues[EditableField], undefined>): string {
  if (typeof value === 'string') {
    return value;
  }
  return Array.isArray(value) ? describeLines(value) : describeMoveUpWeeks(value);
}

export interface LabeledText {
  label: string;
  text: string;
}

export function describeValues(values: EntryValues): LabeledText[] {
  const fields = (Object.keys(FIELD_LABELS) as EditableField[]).flatMap(field => {
    const value = values[field];
    return value === undefined ? [] : { label: FIELD_LABELS[field], text: formatValue(value) };
  });
  return values.shadeName ? [{ label: 'Shade', text: values.shadeName }] : fields;
}

export function getAuthorName(entry: Entry, userId: string | null): string {
  return entry.authorName || (entry.createdBy === userId ? 'You' : 'A teammate');
}

/** Returns "Demo Owner · Jan 10". The date has non-breaking spaces, so it wraps as a whole. */
export function describeAuthorship(entry: Entry, userId: string | null): string {
  const date = formatDate(entry.createdAt).replace(/ /g, '\u00a0');
  return `${getAuthorName(entry, userId)} · ${date}`;
}
