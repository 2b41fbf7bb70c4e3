import Papa from 'papaparse';
import { readHeader } from './readHeader';

/** In order of precedence: a comma can also be a decimal mark, or part of a note. */
const DELIMITERS = ['\t', ';', '|', ','];
const QUOTED_CELL_PATTERN = /(^|[\t;|,])"(?:[^"]|"")*(?:"|$)/g;

/** A Markdown fence or a rule such as "-----", which lists copied from a chat have. */
const DECORATION_PATTERN = /^(```\w*|[-=_|: ]+)$/;

/** The most lines that one quoted cell can span. A quote that stays open longer is a typo. */
const MAX_ROW_LINE_COUNT = 20;

export interface Row {
  /** 1-based, of the row's first line. */
  lineNumber: number;
  text: string;
  /** Trimmed. Empty cells are kept, so that an index identifies a column. */
  cells: string[];
}

/** Removes what spreadsheets, word processors and email add around and inside a value. */
function cleanCell(cell: string): string {
  return cell
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060\u00ad]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^=?["“'‘](.*)["”'’]$/, '$1')
    .replace(/^'|[,;]$/g, '')
    .trim();
}

/** Chooses for each line, because typed lists mix delimiters. The header's delimiter comes first. */
function chooseDelimiter(line: string, headerDelimiter: string | null): string {
  const unquotedLine = line.replace(QUOTED_CELL_PATTERN, '$1_');
  if (headerDelimiter && unquotedLine.includes(headerDelimiter)) {
    return headerDelimiter;
  }
  const separatesValues = (delimiter: string): boolean =>
    unquotedLine.split(delimiter).filter(part => part.trim() !== '').length > 1;
  return (
    DELIMITERS.find(separatesValues) ??
    DELIMITERS.find(delimiter => unquotedLine.includes(delimiter)) ??
    ','
  );
}

/** Reads the row that starts `lines`. It has several lines when a quoted cell has line breaks. */
function readFirstRow(lines: string[], delimiter: string): { cells: string[]; lineCount: number } {
  const { data, errors } = Papa.parse<string[]>(lines.join('\n'), {
    delimiter,
    newline: '\n',
    preview: 1,
  });
  const [cells = []] = data;
  return errors.length > 0
    ? { cells: (lines[0] ?? '').split(delimiter), lineCount: 1 }
    : { cells, lineCount: cells.join('').split('\n').length };
}

/** Returns the rows that have content. */
export function readRows(lines: string[]): Row[] {
  const rows: Row[] = [];
  let headerDelimiter: string | null = null;
  let index = 0;
  while (index < lines.length) {
    const line = lines[index] ?? '';
    const delimiter = chooseDelimiter(line, headerDelimiter);
    const row = readFirstRow(lines.slice(index, index + MAX_ROW_LINE_COUNT), delimiter);
    const cells = row.cells.map(cleanCell);
    if (readHeader(cells)) {
      headerDelimiter = delimiter;
    }
    if (cells.some(Boolean) && !DECORATION_PATTERN.test(line)) {
      rows.push({ lineNumber: index + 1, text: line.trim(), cells });
    }
    index += row.lineCount;
  }
  return rows;
}
