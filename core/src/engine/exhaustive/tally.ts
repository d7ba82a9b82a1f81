import type { Steps } from '../job';

/** Reports orders that have been dealt with, and how many of those were legal and so were valued. */
export type Tally = (covered: number, valued: number) => void;

/** Ranks every legal way to put these batters, given in ascending order, in the free slots. */
export type LineupSearch = (batters: readonly number[]) => Steps;
