import fc from 'fast-check';
import { createEvaluator, evaluate } from './evaluate';
import { seededRandom, shuffled } from './random';
import { anyBatters, anyRules } from './testing/arbitraries';
import { plainChain } from './testing/plain-chain';
import { AUTOMATIC_OUT, FIVE_RUN_CAP, NEVER_OUT, NINE_INNINGS } from './testing/rosters';

const nine = (batter) => Array.from({ length: 9 }, () => batter);

test('runs and plate appearances match the plain chain, with and without a cap', () => {
  fc.assert(
    fc.property(anyBatters(8, 20), anyRules, (batters, rules) => {
      const [fast, plain] = [evaluate(batters, rules), plainChain(batters, rules)];
      expect(fast.runs).toBeCloseTo(plain.runs, 10);
      expect(fast.plateAppearances).toEqual(plain.plateAppearances.map((turns) => expect.closeTo(turns, 10)));
    }),
    { numRuns: 300 },
  );
});

test('an evaluator gives the very same figure for any order of any of its batters', () => {
  fc.assert(
    fc.property(anyBatters(10, 14), anyRules, fc.nat(), (batters, rules, seed) => {
      const runsOf = createEvaluator(batters, rules);
      const random = seededRandom(seed);
      for (const size of [9, 9, batters.length, batters.length, 8, 9]) {
        const order = shuffled([...batters.keys()], random).slice(0, size);
        const lineup = order.map((batter) => batters[batter]);
        expect(runsOf(order)).toBe(evaluate(lineup, rules).runs);
      }
    }),
  );
});

test('batters who homer half the time score one run for each out', () => {
  expect(evaluate(nine({ homeRun: 0.5, out: 0.5 }), NINE_INNINGS).runs).toBeCloseTo(27, 12);
});

test('automatic outs score nothing and bat three times each', () => {
  expect(evaluate(nine(AUTOMATIC_OUT), NINE_INNINGS)).toEqual({ runs: 0, plateAppearances: nine(3) });
});

test('a cap stops eight sluggers at five runs an inning', () => {
  const batters = [...nine({ homeRun: 1 }).slice(1), AUTOMATIC_OUT];
  expect(evaluate(batters, FIVE_RUN_CAP).runs).toBeCloseTo(30, 12);
});

test('a lineup in which nobody makes an out has no finite value', () => {
  expect(evaluate(nine(NEVER_OUT), NINE_INNINGS).runs).toBe(Infinity);
  const runsOf = createEvaluator([...nine(NEVER_OUT), AUTOMATIC_OUT], NINE_INNINGS);
  expect(runsOf([0, 1, 2, 3, 4, 5, 6, 7, 8])).toBe(Infinity);
});
