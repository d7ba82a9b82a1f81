import type { Evaluator } from '../evaluate';
import type { Steps } from '../job';
import { keepsGroups, keepsRanges, unlockedBatters, type Limits } from '../limits';
import type { Order, RankedOrder } from '../problem';
import { SAME_RUNS } from '../ranking';
import { reorderings, substitution, type Move } from './neighbours';

/** How many of the best substitutes are also tried in slots other than the one they take over. */
const PROMISING_SUBSTITUTIONS = 12;

export interface Climber {
  /** Takes any move that gains runs, until none does. Every order that it looks at goes through `runsOf`. */
  climb(start: Order): Steps<RankedOrder>;
  /** Values every neighbour of an order, unless that has been done. Says whether it had to. */
  survey(centre: RankedOrder): Steps<boolean>;
}

export function* createClimber(limits: Limits, runsOf: Evaluator): Steps<Climber> {
  const moves: Move[] = [];
  for (const some of reorderings(limits)) {
    moves.push(...some);
    yield;
  }
  const { optional } = unlockedBatters(limits);
  const places = [...limits.freeSlots.keys()];
  const surveyed = new Set<string>();

  function attempt(move: Move, from: Order): RankedOrder | null {
    const order = move(from);
    return order && keepsRanges(limits, order) && keepsGroups(limits, order)
      ? { order, runs: runsOf(order) }
      : null;
  }

  /** Goes round the moves until a whole lap has found nothing that beats `target` and the last find. */
  function* reorder(start: RankedOrder, target: number): Steps<RankedOrder> {
    let current = start;
    for (let at = 0, failures = 0; failures < moves.length; at++, failures++) {
      const next = attempt(moves[at % moves.length], current.order);
      if (next && next.runs > target + SAME_RUNS) {
        current = next;
        target = next.runs;
        failures = -1;
        if (surveyed.has(current.order.join())) break;
      }
      if (at % 4 === 0) yield;
    }
    return current;
  }

  /** The best order that one substitution gives, if it beats this one. */
  function* substitute(start: RankedOrder): Steps<RankedOrder> {
    let best = start;
    const consider = (move: Move): number => {
      const next = attempt(move, start.order);
      if (next && next.runs > best.runs + SAME_RUNS) best = next;
      return next?.runs ?? -1;
    };
    const promising: { batter: number; out: number; runs: number }[] = [];
    for (const batter of optional.filter((candidate) => !start.order.includes(candidate))) {
      for (const out of places) {
        promising.push({ batter, out, runs: consider(substitution(limits, batter, out, out)) });
        yield;
      }
      promising.sort((a, b) => b.runs - a.runs || a.batter - b.batter || a.out - b.out);
      promising.splice(PROMISING_SUBSTITUTIONS);
    }
    if (best !== start) return best;
    for (const { batter, out } of promising) {
      for (const into of places) {
        if (into !== out) consider(substitution(limits, batter, out, into));
        yield;
      }
    }
    return best;
  }

  /** Who plays matters more than the order, so a start gets its substitutes first. */
  function* pickPlayers(start: RankedOrder): Steps<RankedOrder> {
    let current = start;
    for (const batter of optional) {
      const from = current.order;
      if (from.includes(batter)) continue;
      for (const out of places) {
        const next = attempt(substitution(limits, batter, out, out), from);
        if (next && next.runs > current.runs + SAME_RUNS) current = next;
        yield;
      }
    }
    return current;
  }

  return {
    *climb(order) {
      const start = { order, runs: runsOf(order) };
      yield;
      let current = yield* pickPlayers(start);
      for (;;) {
        const peak = yield* reorder(current, current.runs);
        if (surveyed.has(peak.order.join())) return peak;
        surveyed.add(peak.order.join());
        current = yield* substitute(peak);
        if (current === peak) return peak;
      }
    },

    *survey(centre) {
      if (surveyed.has(centre.order.join())) return false;
      surveyed.add(centre.order.join());
      yield* reorder(centre, Infinity);
      yield* substitute(centre);
      return true;
    },
  };
}
