/** A rate as scorebooks write it: .315, 1.000, or a dash where there is none. */
export function formatRate(rate: number | null): string {
  return rate === null ? '–' : rate.toFixed(3).replace(/^0/, '');
}

export function formatRuns(runs: number): string {
  return runs.toFixed(2);
}

/** A difference always carries its sign, unless it rounds to nothing. */
export function formatDifference(runs: number, digits = 2): string {
  const size = Math.abs(runs).toFixed(digits);
  return Number(size) === 0 ? size : `${runs < 0 ? '−' : '+'}${size}`;
}

export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

export function plural(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}
