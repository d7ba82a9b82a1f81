import type { Half } from './halves';

/**
 * The innermost loop: values the orders that `one` makes with each of `others`, from index `from` on.
 * Returns the index of the first that beats `floor`, or -1.
 *
 * It holds all of `one` in local variables: h for what it hands on and s for what it strands.
 */
export function nextAbove(one: Half, others: readonly Half[], from: number, floor: number): number {
  const {
    first0: hF0,
    second0: hS0,
    third0: hT0,
    secondPlus0: hSP0,
    thirdPlus0: hTP0,
    loaded0: hL0,
  } = one.handsOn;
  const {
    first1: hF1,
    second1: hS1,
    third1: hT1,
    secondPlus1: hSP1,
    thirdPlus1: hTP1,
    loaded1: hL1,
  } = one.handsOn;
  const {
    first2: hF2,
    second2: hS2,
    third2: hT2,
    secondPlus2: hSP2,
    thirdPlus2: hTP2,
    loaded2: hL2,
  } = one.handsOn;
  const { first0: sF0, second0: sS0, third0: sT0 } = one.strands;
  const { secondPlus0: sSP0, thirdPlus0: sTP0, loaded0: sL0 } = one.strands;
  const {
    first1: sF1,
    second1: sS1,
    third1: sT1,
    secondPlus1: sSP1,
    thirdPlus1: sTP1,
    loaded1: sL1,
  } = one.strands;
  const {
    first2: sF2,
    second2: sS2,
    third2: sT2,
    secondPlus2: sSP2,
    thirdPlus2: sTP2,
    loaded2: sL2,
  } = one.strands;
  const needed = floor - one.runs;

  for (let at = from, count = others.length; at < count; at++) {
    const other = others[at];
    const { handsOn, strands } = other;
    const strandedByOther =
      hF0 * strands.first0 +
      hS0 * strands.second0 +
      hT0 * strands.third0 +
      (hSP0 * strands.secondPlus0 + hTP0 * strands.thirdPlus0 + hL0 * strands.loaded0) +
      (hF1 * strands.first1 + hS1 * strands.second1 + hT1 * strands.third1) +
      (hSP1 * strands.secondPlus1 + hTP1 * strands.thirdPlus1 + hL1 * strands.loaded1) +
      (hF2 * strands.first2 + hS2 * strands.second2 + hT2 * strands.third2) +
      (hSP2 * strands.secondPlus2 + hTP2 * strands.thirdPlus2 + hL2 * strands.loaded2);
    const strandedByOne =
      sF0 * handsOn.first0 +
      sS0 * handsOn.second0 +
      sT0 * handsOn.third0 +
      (sSP0 * handsOn.secondPlus0 + sTP0 * handsOn.thirdPlus0 + sL0 * handsOn.loaded0) +
      (sF1 * handsOn.first1 + sS1 * handsOn.second1 + sT1 * handsOn.third1) +
      (sSP1 * handsOn.secondPlus1 + sTP1 * handsOn.thirdPlus1 + sL1 * handsOn.loaded1) +
      (sF2 * handsOn.first2 + sS2 * handsOn.second2 + sT2 * handsOn.third2) +
      (sSP2 * handsOn.secondPlus2 + sTP2 * handsOn.thirdPlus2 + sL2 * handsOn.loaded2);
    if (other.runs - strandedByOther - strandedByOne > needed) return at;
  }
  return -1;
}
