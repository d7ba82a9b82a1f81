import type { Limits } from '../limits';
import type { Order } from '../problem';

/** A small change to an order. The result may break a range or a group, or be null if the move does not apply. */
export type Move = (order: Order) => number[] | null;

/** Turns the batters in these slots, so that the first `by` of them go to the end. */
function turned(order: Order, slots: readonly number[], by: number): number[] {
  const result = order.slice();
  const count = slots.length;
  for (let at = 0; at < count; at++) result[slots[at]] = order[slots[(at + by) % count]];
  return result;
}

/** Swaps, inserts and rotations, all stepping over locked slots. Yields the moves a few at a time. */
export function* reorderings({ freeSlots, kind, kinds }: Limits): Generator<Move[]> {
  const count = freeSlots.length;
  for (let length = 2; length <= count; length++) {
    const moves: Move[] = [];
    for (let from = 0; from + length <= count; from++) {
      const span = freeSlots.slice(from, from + length);
      const ends = [span[0], span[length - 1]];
      moves.push((order) => turned(order, ends, 1));
      // Turning a span by one is an insert. By two it moves a pair, which keeps an alternating order so.
      for (let by = 1; by < length && length > 2; by++) {
        const reach = Math.min(by, length - by);
        if (reach <= (kinds > 1 ? 2 : 1) || length === count) moves.push((order) => turned(order, span, by));
      }
      if (kinds === 1 || length < 3) continue;
      // An insert among batters of one kind leaves every group as it was.
      for (const forward of [true, false]) {
        moves.push((order) => {
          const own = kind[order[span[0]]];
          const alike = span.filter((slot) => kind[order[slot]] === own);
          if (alike.length < 3 || alike.length === length || kind[order[ends[1]]] !== own) return null;
          return turned(order, alike, forward ? 1 : alike.length - 1);
        });
      }
    }
    yield moves;
  }
}

/**
 * Brings `batter` off the bench in place of the one in free slot number `out`, to bat in free slot
 * number `into`. Those in between close up.
 */
export function substitution(
  { freeSlots, mustPlay }: Limits,
  batter: number,
  out: number,
  into: number,
): Move {
  return (order) => {
    if (mustPlay[order[freeSlots[out]]] || order.includes(batter)) return null;
    const span = freeSlots.slice(Math.min(out, into), Math.max(out, into) + 1);
    const result = turned(order, span, out < into ? 1 : span.length - 1);
    result[freeSlots[into]] = batter;
    return result;
  };
}
