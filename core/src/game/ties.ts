const TIE_RUNS = 0.005;

/** Whether two projections are shown as "Equal". Pass them unrounded. */
export function isTie(runs: number, otherRuns: number): boolean {
  return Math.abs(runs - otherRuns) <= TIE_RUNS;
}
