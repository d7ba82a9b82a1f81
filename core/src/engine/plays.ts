/**
 * The rules of the game, as one table. Every evaluator and search derives its arithmetic from it.
 *
 * A row may say anything that keeps three things true: only the batter makes outs, a runner's advance
 * depends only on the play and the runners behind him, and nobody scores on the third out.
 */
export interface Play {
  /** The base that the batter ends on: 0 is out, 4 is home. */
  readonly batter: 0 | 1 | 2 | 3 | 4;
  /** Bases that every runner takes. */
  readonly runners: 0 | 1 | 2 | 3;
  /** Forced runners first move up one base, as on a walk. */
  readonly forces?: true;
}

export const PLAYS = {
  walk: { batter: 1, runners: 0, forces: true },
  single: { batter: 1, runners: 2 },
  double: { batter: 2, runners: 2 },
  triple: { batter: 3, runners: 3 },
  homeRun: { batter: 4, runners: 3 },
  out: { batter: 0, runners: 0 },
  /** A one-base single, or reaching on an error. */
  shortSingle: { batter: 1, runners: 1 },
  productiveOut: { batter: 0, runners: 1 },
  // After a batter reaches, everyone may take another base: a steal or a wild pitch. That turns a
  // short single into a double, a double into a triple and a triple into a home run, which leaves:
  walkAndBase: { batter: 2, runners: 1, forces: true },
  singleAndBase: { batter: 2, runners: 3 },
} as const satisfies Record<string, Play>;

export type PlayId = keyof typeof PLAYS;

/** The chance of each play in one plate appearance. They add up to 1; a play left out never happens. */
export type Batter = Readonly<Partial<Record<PlayId, number>>>;
