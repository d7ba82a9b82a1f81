import { teamDefaults } from '../league/leagues';
import { DEMO_PLAYERS, DEMO_TEAM } from '../team/demo';
import { idSchema } from '../team/fields';
import { AUTOMATIC_OUT } from '../team/lineup';
import { lineupStatus } from './lineup-status';
import { project, projectRuns } from './projection';
import { statsHash } from './stats-hash';
import { isTie } from './ties';

const ORDER = DEMO_PLAYERS.slice(0, 9).map(({ id }) => id);
const MINORS = teamDefaults('little-league-minors');
const edited = (index, changes) =>
  DEMO_PLAYERS.map((player, at) => (at === index ? { ...player, ...changes } : player));

test('an automatic out costs runs', () => {
  expect(projectRuns([...ORDER, AUTOMATIC_OUT], DEMO_PLAYERS, MINORS)).toBeLessThan(
    projectRuns(ORDER, DEMO_PLAYERS, MINORS),
  );
});

test('a lineup that cannot make an out has a reason, not a figure', () => {
  const perfect = DEMO_PLAYERS.map((player) => ({ ...player, pa: player.h, ab: player.h, bb: 0, hbp: 0 }));
  expect(project(ORDER, perfect, DEMO_TEAM)).toEqual({ ok: false, reason: 'nobodyMakesOuts' });
  expect(project(ORDER, perfect, MINORS).ok).toBe(true);
});

test.each([
  ["a batter's home runs", DEMO_TEAM, edited(0, { hr: 2 }), {}, true],
  ['strikeouts in Standard', DEMO_TEAM, edited(0, { so: 1 }), {}, false],
  ['the bench in Standard', DEMO_TEAM, edited(11, { hr: 2 }), {}, false],
  ['the bench in a league', MINORS, edited(11, { hr: 2 }), {}, true],
  ["the roster's order", MINORS, [...DEMO_PLAYERS].reverse(), {}, false],
  ['innings', DEMO_TEAM, DEMO_PLAYERS, { inningsPerGame: 7 }, true],
  ['an open last inning under a cap', MINORS, DEMO_PLAYERS, { openLastInning: true }, true],
  ['an open last inning with no cap', DEMO_TEAM, DEMO_PLAYERS, { openLastInning: true }, false],
])('the hash changes only with the projection: %s', (_, rules, roster, ruleChanges, changes) => {
  const before = [ORDER, DEMO_PLAYERS, rules];
  const after = [ORDER, roster, { ...rules, ...ruleChanges }];
  expect(statsHash(...after) !== statsHash(...before)).toBe(changes);
  expect(projectRuns(...after) !== projectRuns(...before)).toBe(changes);
  expect(idSchema.safeParse(statsHash(...after)).success).toBe(true);
});

test('a saved lineup is current, then stale with new runs, then missing a player', () => {
  const lineup = { order: ORDER, statsHash: statsHash(ORDER, DEMO_PLAYERS, DEMO_TEAM) };
  const current = lineupStatus(lineup, DEMO_PLAYERS, DEMO_TEAM);
  const stale = lineupStatus(lineup, edited(0, { hr: 5 }), DEMO_TEAM);
  expect([current.status, stale.status]).toEqual(['current', 'stale']);
  expect(stale.runs).toBeGreaterThan(current.runs);
  expect(lineupStatus(lineup, DEMO_PLAYERS.slice(1), DEMO_TEAM)).toEqual({
    status: 'playerRemoved',
    runs: null,
  });
});

test('ties compare unrounded runs', () => {
  expect(isTie(4.004, 4.008)).toBe(true);
  expect(isTie(4.004, 3.996)).toBe(false);
});
