import type { Limits } from '../limits';
import type { Moves } from '../moves';
import { FRACTION } from '../ring';
import { leadoffWeights, weightsAfter, type SlotWeights } from '../slot-weights';
import { Runners, stepBack, stepForward } from './runners';

/** Four batters settle any runner but the one who reached just before them with no outs. */
export const SHORTEST_HALF = 4;

/** Some batters in a row, and a runner's chance of being stranded if they are next up. */
class Sequence {
  /** The sequences with one more batter in front, by that batter. */
  readonly longer: (Sequence | undefined)[] = [];

  constructor(
    readonly ifNextReaches: Runners,
    readonly ifNextIsOut: Runners,
  ) {}
}

const NO_RUNNERS = new Runners().clear();
const LOADED_WITH_TWO_OUTS = new Runners().clear();
LOADED_WITH_TWO_OUTS.loaded2 = 1;

/** The batters of one part of an order, on one side of the cut. */
export class Half {
  /** Its batters, as the digits of a number. */
  code = FRACTION;
  /** Its runs, with the runners that it hands on counted as scoring. */
  runs = FRACTION;
  readonly handsOn = new Runners();
  /** The chance that it strands a runner whom it is handed. */
  strands = NO_RUNNERS;
  private strandsIfFifthIsOut = NO_RUNNERS;
  /** These replace the three chances in `strands` that depend on the fifth batter. */
  first0 = FRACTION;
  second0 = FRACTION;
  third0 = FRACTION;

  setFirstFour(sequence: Sequence): void {
    this.strands = sequence.ifNextReaches;
    this.strandsIfFifthIsOut = sequence.ifNextIsOut;
  }

  setFifth({ out, reach }: Moves): void {
    const { strands, strandsIfFifthIsOut } = this;
    this.first0 = reach * strands.first0 + out * strandsIfFifthIsOut.first0;
    this.second0 = reach * strands.second0 + out * strandsIfFifthIsOut.second0;
    this.third0 = reach * strands.third0 + out * strandsIfFifthIsOut.third0;
  }
}

/** Halves that can all be paired with the same partners. */
export interface Batch {
  readonly halves: Half[];
  /** The batters of one of them, in order. */
  readonly sample: readonly number[];
}

/** What the halves of one set of players share. Sets are bit masks, by position in `players`. */
export class HalfTables {
  readonly bit: number[] = [];
  private readonly weightsBySet = new Map<number, SlotWeights>();
  private readonly nobody = new Sequence(NO_RUNNERS, LOADED_WITH_TWO_OUTS);

  constructor(
    readonly moves: readonly Moves[],
    private readonly players: readonly number[],
    innings: number,
  ) {
    players.forEach((batter, at) => (this.bit[batter] = 1 << at));
    const lineup = players.map((batter) => moves[batter]);
    this.weightsBySet.set(0, leadoffWeights(lineup, innings));
  }

  weightsBehind(set: number): SlotWeights {
    let weights = this.weightsBySet.get(set);
    if (!weights) {
      const at = 31 - Math.clz32(set);
      weights = weightsAfter(this.weightsBehind(set ^ (1 << at)), this.moves[this.players[at]]);
      this.weightsBySet.set(set, weights);
    }
    return weights;
  }

  firstFour(batters: readonly number[]): Sequence {
    let sequence = this.nobody;
    for (let at = SHORTEST_HALF - 1; at >= 0; at--) {
      const batter = batters[at];
      sequence = sequence.longer[batter] ??= new Sequence(
        stepBack(sequence.ifNextReaches, this.moves[batter], new Runners()),
        stepBack(sequence.ifNextIsOut, this.moves[batter], new Runners()),
      );
    }
    return sequence;
  }
}

/** The slots from `start` up to `end`. Its halves are reused, so they last until the next `arrange`. */
export class Side {
  readonly length: number;
  readonly freeSlots: readonly number[];
  private readonly pool: Half[] = [];
  private readonly trail: Runners[];

  constructor(
    private readonly limits: Limits,
    private readonly start: number,
    end: number,
  ) {
    this.length = end - start;
    this.freeSlots = limits.freeSlots.filter((slot) => slot >= start && slot < end);
    this.trail = Array.from({ length: this.length }, () => new Runners());
  }

  /** Every way to put `free` in this side's free slots within their ranges, behind the set `ahead`. */
  arrange(tables: HalfTables, free: readonly number[], ahead: number): Batch[] {
    const { start, length, pool, trail } = this;
    const { size, first, last, locked, kind, kinds } = this.limits;
    const { moves, bit } = tables;
    // A short partner's fifth batter is this side's first.
    const batchByLeadoff = size - length === SHORTEST_HALF;
    const batches = new Map<number, Batch>();
    const batters = trail.map(() => 0);
    let made = 0;

    function finish(half: Half, pattern: number): void {
      half.setFirstFour(tables.firstFour(batters));
      if (length > SHORTEST_HALF) half.setFifth(moves[batters[SHORTEST_HALF]]);
      const key = batchByLeadoff ? pattern * moves.length + batters[0] : pattern;
      const batch = batches.get(key);
      if (batch) batch.halves.push(half);
      else batches.set(key, { halves: [half], sample: batters.slice() });
    }

    function place(
      at: number,
      set: number,
      found: Runners,
      runs: number,
      code: number,
      pattern: number,
    ): void {
      const slot = start + at;
      const weights = tables.weightsBehind(set);
      const lock = locked[slot];
      const choices = lock < 0 ? free.length : 1;
      for (let choice = 0; choice < choices; choice++) {
        const batter = lock < 0 ? free[choice] : lock;
        if (set & bit[batter] || slot < first[batter] || slot > last[batter]) continue;
        batters[at] = batter;
        const nextCode = lock < 0 ? code * moves.length + batter : code;
        const nextPattern = lock < 0 ? pattern * kinds + kind[batter] : pattern;
        if (at < length - 1) {
          const added = stepForward(found, moves[batter], weights, trail[at]);
          place(at + 1, set | bit[batter], trail[at], runs + added, nextCode, nextPattern);
        } else {
          const half = (pool[made++] ??= new Half());
          half.runs = runs + stepForward(found, moves[batter], weights, half.handsOn);
          half.code = nextCode;
          finish(half, nextPattern);
        }
      }
    }

    place(0, ahead, NO_RUNNERS, 0, 0, 0);
    return Array.from(batches.values());
  }

  /** Writes a half's batters into this side's free slots. */
  write(half: Half, order: number[]): void {
    const roster = this.limits.kind.length;
    for (let at = this.freeSlots.length - 1, { code } = half; at >= 0; at--) {
      order[this.freeSlots[at]] = code % roster;
      code = Math.floor(code / roster);
    }
  }
}
