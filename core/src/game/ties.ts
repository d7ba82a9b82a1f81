import { formatDifference } from '../team/format';

const TIE_RUNS = 0.005;

/** Whether two projections are shown as "Equal". Pass them unrounded. */
export function isTie(runs: number, otherRuns: number): boolean {
  return Math.abs(runs - otherRuns) <= TIE_RUNS;
}

/** How an order stands against the best one: "Equal", or the signed difference in runs. */
export function formatGap(runs: number, bestRuns: number): string {
  return isTie(runs, bestRuns) ? 'Equal' : formatDifference(runs - bestRuns);
}
