import Papa from 'papaparse';
import { plural } from '../team/format';
import { MAX_PLAYERS, playerSchema, type PlayerFields } from '../team/player';
import { COUNT_LABELS, COUNTS, OPTIONAL_COUNTS } from '../team/stats';

export const MAX_FILE_BYTES = 1024 * 1024;

export type RosterFile =
  | { ok: true; players: PlayerFields[]; skipped: { row: number; reason: string }[] }
  | { ok: false; message: string };

const LABELS = { name: 'Name', number: 'Number', ...COUNT_LABELS };
type Field = keyof typeof LABELS;
type Cells = Partial<Record<Field, string>>;

const FIELDS = new Map(Object.entries(LABELS).map(([field, label]) => [label.toLowerCase(), field as Field]));
const NEEDED: Field[] = ['name', 'pa', 'ab', 'h', 'doubles', 'triples', 'hr', 'bb'];
const SEPARATORS = [',', ';', '\t', '|'];

interface Table {
  rows: string[][];
  headerRow: number;
  columns: (Field | undefined)[];
  missing: Field[];
  brokenRow: number | undefined;
}

/** The header is the row, under whichever separator, that names the most of the needed columns. */
function findTable(text: string): Table {
  let best: Table = { rows: [], headerRow: 0, columns: [], missing: NEEDED, brokenRow: undefined };
  for (const delimiter of SEPARATORS) {
    const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
    for (const [headerRow, row] of rows.entries()) {
      const columns = row.map((cell) => FIELDS.get(cell.trim().toLowerCase()));
      const missing = NEEDED.filter((field) => !columns.includes(field));
      if (missing.length < best.missing.length)
        best = { rows, headerRow, columns, missing, brokenRow: errors[0]?.row };
      if (missing.length === 0) return best;
    }
  }
  return best;
}

const tidy = (cell: string): string => cell.normalize().replace(/\s+/g, ' ').trim();

function readCount(cell: string): number {
  if (/^(|-|–|—|NA)$/i.test(cell)) return 0;
  return /^\d+([.,]0{1,2})?$/.test(cell) ? parseInt(cell, 10) : NaN;
}

/** A player, or the reason that the row is not one. */
function readPlayer(cells: Cells): PlayerFields | string {
  if (!cells.pa) return 'PA is missing';
  // A dash, "n/a" or "TBD" is a player with no jersey.
  const number = cells.number && /\d/.test(cells.number) ? cells.number.replace(/^#|[.,]0+$/g, '') : null;
  const { data, error } = playerSchema.safeParse({
    name: cells.name || (number ? `#${number}` : ''),
    number,
    ...Object.fromEntries(COUNTS.map((field) => [field, readCount(cells[field] ?? '')])),
    ...Object.fromEntries(
      OPTIONAL_COUNTS.map((field) => [field, cells[field] === undefined ? null : readCount(cells[field])]),
    ),
  });
  if (!error) return data;
  const [{ path, message }] = error.issues;
  const label = LABELS[path[0] as Field];
  return message.startsWith(label) ? message : `${label}: ${message}`;
}

/** Known by its label, or by being the sum of everyone else, whatever it is called. */
function isSummary(line: PlayerFields, lines: PlayerFields[]): boolean {
  if (/^(team|(team |grand )?totals?|opponents?):?$/i.test(line.name)) return true;
  const isSum = (field: (typeof COUNTS)[number]): boolean =>
    lines.reduce((sum, each) => sum + each[field], 0) === 2 * line[field];
  return lines.length > 2 && COUNTS.every(isSum);
}

export function readRoster(text: string): RosterFile {
  const refuse = (message: string): RosterFile => ({ ok: false, message });
  if (text.trim() === '') return refuse('No players found');
  const { rows, headerRow, columns, missing, brokenRow } = findTable(text.replace(/\r\n?/g, '\n'));
  if (missing.length > 0)
    return refuse(`The header has no column for ${missing.map((field) => LABELS[field]).join(', ')}`);
  if (brokenRow !== undefined) return refuse(`Row ${brokenRow + 1} has a quotation mark out of place`);
  const twice = columns.find((field, at) => field && columns.indexOf(field) !== at);
  if (twice) return refuse(`The header has two ${LABELS[twice]} columns. Keep only the batting one`);

  const lines: PlayerFields[] = [];
  const skipped: { row: number; reason: string }[] = [];
  for (let at = headerRow + 1; at < rows.length; at++) {
    const row = rows[at];
    if (row.every((cell) => cell.trim() === '')) continue;
    const cells: Cells = Object.fromEntries(
      columns.flatMap((field, column) => (field ? [[field, tidy(row[column] ?? '')]] : [])),
    );
    if (cells.pa?.toUpperCase() === LABELS.pa) continue;
    const overflows = row.slice(columns.length).some((cell) => cell.trim() !== '');
    const player = overflows ? 'It has more cells than the header' : readPlayer(cells);
    if (typeof player === 'string') skipped.push({ row: at + 1, reason: player });
    else lines.push(player);
    // One more than the limit, as a row may yet turn out to be the totals.
    if (lines.length + skipped.length > MAX_PLAYERS + 1) break;
  }
  const players = lines.filter((line) => !isSummary(line, lines));
  if (players.length + skipped.length > MAX_PLAYERS)
    return refuse(`The file has more than ${plural(MAX_PLAYERS, 'player')}`);
  if (players.length > 0) return { ok: true, players, skipped };
  return refuse(
    skipped.length > 0 ? `No players found. Row ${skipped[0].row}: ${skipped[0].reason}` : 'No players found',
  );
}
