import fc from 'fast-check';
import { makesOuts } from '../moves';
import { PLAYS, type Batter } from '../plays';
import type { GameRules } from '../problem';
import { AUTOMATIC_OUT, HITLESS, NEVER_OUT, youthRoster } from './rosters';

/** Any mix of the table's plays, so that a new row is tested as soon as it is added. */
const anyMix = fc
  .array(fc.nat(6), { minLength: Object.keys(PLAYS).length, maxLength: Object.keys(PLAYS).length })
  .map((counts): Batter => {
    const total = counts.reduce((sum, count) => sum + count, 0) + 10;
    return Object.fromEntries(
      Object.keys(PLAYS).map((play, i) => [play, (counts[i] + (play === 'out' ? 10 : 0)) / total]),
    );
  });

const anyBatter = fc.oneof(
  { weight: 3, arbitrary: anyMix },
  { weight: 3, arbitrary: fc.nat().map((seed) => youthRoster(1, seed)[0]) },
  { weight: 1, arbitrary: fc.constantFrom(AUTOMATIC_OUT, NEVER_OUT, HITLESS) },
);

export function anyBatters(minLength: number, maxLength: number): fc.Arbitrary<Batter[]> {
  return fc.array(anyBatter, { minLength, maxLength, size: 'max' }).filter((list) => list.some(makesOuts));
}

export const anyRules: fc.Arbitrary<GameRules> = fc.record({
  innings: fc.integer({ min: 1, max: 9 }),
  runCap: fc.option(fc.oneof(fc.integer({ min: 1, max: 6 }), fc.integer({ min: 1, max: 20 })), { freq: 2 }),
  openLastInning: fc.boolean(),
});
