import { DEMO_PLAYERS } from '../team/demo';
import { AUTOMATIC_OUT } from '../team/lineup';
import { cardText, makeCard } from './card';
import { addDays, detailsAt } from './card-details';
import { cardHtml } from './card-html';

const now = new Date(2027, 3, 10, 23, 45).getTime();
const ids = DEMO_PLAYERS.map(({ id }) => id);
const card = (changes = {}, details = {}) =>
  makeCard({
    teamName: 'Herons',
    order: ids.slice(0, 9),
    roster: DEMO_PLAYERS,
    present: ids.slice(0, 11),
    details: { ...detailsAt(now), ...details },
    now,
    ...changes,
  })!;

test('the text has the game, the order, automatic outs and the substitutes who are there', () => {
  const made = card(
    { order: [ids[1], AUTOMATIC_OUT, ids[0]], present: ids.slice(0, 3) },
    { opponent: ' Owls ', positions: { [ids[1]!]: 'SS' } },
  );
  expect(
    cardText(made)
      .replace(/\u202f/g, ' ')
      .split('\n\n'),
  ).toEqual([
    'Herons vs Owls\nSat, Apr 10, 2027',
    '1. Owen Brandt #7 (SS)\n2. Automatic out\n3. Mateo Alvarez #2',
    'Substitutes\nCaleb Dunn #11',
    'Made Apr 10, 11:45 PM',
  ]);
});

test('the coach can overrule attendance, but a batter is never a substitute', () => {
  const listed = { [ids[0]!]: true, [ids[9]!]: false, [ids[11]!]: true };
  expect(card({}, { listed }).substitutes.map(({ name }) => name)).toEqual(['Noah Tanaka', 'Wyatt Young']);
});

test('no stat reaches the card', () => {
  const { batters, substitutes } = card();
  const fields = new Set([...batters, ...substitutes].flatMap(Object.keys));
  expect(fields).toEqual(new Set(['id', 'name', 'number', 'position']));
});

test('there is no card for an order with a removed player', () => {
  expect(card({ roster: DEMO_PLAYERS.slice(1) })).toBeNull();
});

test('names stay text in the page', () => {
  const name = '</title><img src=x>';
  const roster = DEMO_PLAYERS.map((player) => ({ ...player, name }));
  expect(cardHtml(card({ teamName: name, roster }, { opponent: name }))).not.toContain('<img');
});

test('details last through the day of the game, and then only positions do', () => {
  const details = {
    day: '2027-04-10',
    opponent: 'Owls',
    positions: { a: 'C' as const },
    listed: { b: false },
  };
  expect(detailsAt(now, details)).toBe(details);
  expect(detailsAt(now + 3_600_000, details)).toEqual({
    day: '2027-04-11',
    opponent: '',
    positions: { a: 'C' },
    listed: {},
  });
});

test('days are counted across months and years', () => {
  expect([addDays('2027-12-31', 1), addDays('2028-03-01', -1)]).toEqual(['2028-01-01', '2028-02-29']);
});
