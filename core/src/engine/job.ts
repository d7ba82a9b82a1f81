import { createEvaluator, type Evaluator } from './evaluate';
import { limitsOf, type Limits } from './limits';
import { movesOf, type Moves } from './moves';
import type { Problem } from './problem';
import { Ranking } from './ranking';

/** Work that yields wherever it may be paused, which must be every few milliseconds on a phone. */
export type Steps<Result = void> = Generator<void, Result, void>;

/** What the stages of one search share. They report by writing to it. */
export interface Job {
  readonly problem: Problem;
  readonly limits: Limits;
  readonly moves: readonly Moves[];
  /** Every ranked figure comes from here, so that it matches `evaluate` to the last bit. */
  readonly runsOf: Evaluator;
  readonly ranking: Ranking;
  evaluated: number;
  ruledOut: number;
  progress: number;
}

export function createJob(problem: Problem): Job {
  return {
    problem,
    limits: limitsOf(problem),
    moves: problem.batters.map(movesOf),
    runsOf: createEvaluator(problem.batters, problem.rules),
    ranking: new Ranking(),
    evaluated: 0,
    ruledOut: 0,
    progress: 0,
  };
}
