import fc from 'fast-check';
import { readRoster } from './read-roster';

const HEADER = 'name,number,pa,ab,h,2b,3b,hr,bb,hbp,so';
const ROWS = ['Ana,00,20,18,6,1,0,0,2,0,3', 'Bo,0,30,25,9,2,1,1,4,1,5', 'Cy,,10,9,2,0,0,0,1,0,4'];
const CLEAN = [HEADER, ...ROWS].join('\n');

test('reads counts, and jerseys as written', () => {
  expect(readRoster(CLEAN)).toMatchObject({
    players: [{ name: 'Ana', number: '00', pa: 20, sb: null }, { number: '0', triples: 1 }, { number: null }],
    skipped: [],
  });
});

test.each([
  ['semicolons', CLEAN.replaceAll(',', ';')],
  ['tabs and Windows line ends', CLEAN.replaceAll(',', '\t').replaceAll('\n', '\r\n')],
  [
    'a title, capitals and empty rows',
    ['Spring, 12U', '', HEADER.toUpperCase(), ',,,', ...ROWS, ''].join('\n'),
  ],
  ['a totals row under any label', `${CLEAN}\nHerons,,60,52,17,3,1,1,7,1,12`],
  ['a placeholder for a jersey', CLEAN.replace('Cy,,', 'Cy,n/a,')],
  ['counts saved as decimals', CLEAN.replace('20,18', '20.0,18.0')],
])('%s change nothing', (_, text) => {
  expect(readRoster(text)).toEqual(readRoster(CLEAN));
});

test.each([
  ['Di,4,,8,2,0,0,0,0,0,0', 'PA is missing'],
  ['Di,4,9,8,10,0,0,0,0,0,0', "H can't be more than AB (8)"],
  ['Di,4,9,8,two,0,0,0,0,0,0', 'H: Enter a whole number from 0 to 99999'],
  ['Di,4,4,9,8,2,0,0,0,0,0,1', 'It has more cells than the header'],
])('%s is skipped with its reason', (row, reason) => {
  expect(readRoster(`${CLEAN}\n${row}`)).toMatchObject({ skipped: [{ row: 5, reason }] });
});

test.each([
  ['', 'No players found'],
  [HEADER, 'No players found'],
  [CLEAN.replace('2b', 'x'), 'The header has no column for 2B'],
  [CLEAN.replace('so', 'h'), 'The header has two H columns. Keep only the batting one'],
  [CLEAN.replace('Bo', '"Bo'), 'Row 3 has a quotation mark out of place'],
  [[HEADER, ...Array(61).fill(ROWS[0])].join('\n'), 'The file has more than 60 players'],
])('refusal %#', (text, message) => {
  expect(readRoster(text)).toEqual({ ok: false, message });
});

test('a name reads the same however its spaces and accents were typed', () => {
  expect(readRoster(CLEAN.replace('Ana', '"Zoe\u0308\u00a0\nRuiz"')).players[0].name).toBe('Zoë Ruiz');
});

test('any text gives players or a reason', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.nat(CLEAN.length), (noise, at) => {
      const file = readRoster(CLEAN.slice(0, at) + noise + CLEAN.slice(at));
      expect((file.ok ? file.players : file.message).length).toBeGreaterThan(0);
    }),
  );
});
