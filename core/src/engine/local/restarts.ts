import { createEvaluator, type Evaluator } from '../evaluate';
import type { Job, Steps } from '../job';
import { findLegalOrder } from '../legal-order';
import type { Order } from '../problem';
import { seededRandom, shuffled } from '../random';
import { createClimber, type Climber } from './climber';

const RESTARTS = 20;
const MOST_EVALUATIONS = 5_000_000;
/** More than are valued between two yields. */
const LARGEST_STEP = 10;
const SEED = 1;

/** Ranks a fair first order, with those who reach base most often at the top. */
export function rankFirstOrder({ limits, moves, ranking, runsOf }: Job): Order {
  const byReach = [...moves.keys()].sort((a, b) => moves[a].out - moves[b].out || a - b);
  // The plan has shown that there is one.
  const order = findLegalOrder(limits, byReach)!;
  ranking.offer(order, runsOf(order));
  return order;
}

function rankingClimber(job: Job): Steps<Climber> {
  const countAndRank: Evaluator = (order) => {
    const runs = job.runsOf(order);
    job.evaluated++;
    job.ranking.offer(order, runs);
    return runs;
  };
  return createClimber(job.limits, countAndRank);
}

/** Climbs once from the first order. Under a cap it first climbs without one, which is quicker and lands close. */
export function* firstClimb(job: Job): Steps<Climber> {
  const { batters, rules } = job.problem;
  let start = rankFirstOrder(job);
  job.evaluated++;
  yield;
  if (rules.runCap !== null) {
    const uncapped = yield* createClimber(job.limits, createEvaluator(batters, { ...rules, runCap: null }));
    start = (yield* uncapped.climb(start)).order;
  }
  const climber = yield* rankingClimber(job);
  yield* climber.climb(start);
  return climber;
}

/** The runners-up are seldom peaks, and a better order may lie just past one of them. */
function* surveyTheBest({ ranking }: Job, climber: Climber): Steps {
  for (let rank = 0; rank < ranking.best.length; rank++) {
    if (yield* climber.survey(ranking.best[rank])) rank = -1;
  }
}

function* restarts(job: Job): Steps {
  const random = seededRandom(SEED);
  const roster = [...job.moves.keys()];
  const climber = yield* firstClimb(job);
  for (let done = 1; done < RESTARTS; done++) {
    job.progress = done / (RESTARTS + 1);
    yield;
    yield* climber.climb(findLegalOrder(job.limits, shuffled(roster, random))!);
  }
  job.progress = RESTARTS / (RESTARTS + 1);
  yield* surveyTheBest(job, climber);
}

export function* searchLocally(job: Job): Steps {
  const steps = restarts(job);
  while (job.evaluated + LARGEST_STEP <= MOST_EVALUATIONS && !steps.next().done) yield;
}
