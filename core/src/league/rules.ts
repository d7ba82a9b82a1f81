import type { GameRules } from '../engine/problem';

export const LEAGUE_IDS = [
  'little-league-minors',
  'little-league-majors',
  'travel-baseball-12u',
  'travel-baseball-14u',
  'high-school-baseball',
  'youth-fastpitch',
  'high-school-softball',
  'college-softball',
  'slowpitch',
  'coed-slowpitch',
  'standard',
] as const;
export type LeagueId = (typeof LEAGUE_IDS)[number];

export const SPORTS = ['baseball', 'softball'] as const;
export type Sport = (typeof SPORTS)[number];

/** `league` is the league's own base running. The others are for local rules that differ from it. */
export const BASE_RUNNING = ['league', 'no-steals', 'some-steals', 'many-steals'] as const;
export type BaseRunning = (typeof BASE_RUNNING)[number];

export const INNINGS = { min: 3, max: 9 } as const;
export const LINEUP_SIZE = { min: 8, max: 20 } as const;
export const RUN_CAP = { min: 1, max: 20 } as const;

/** All that a projection depends on besides the players. A league gives defaults; a team keeps its own. */
export interface LeagueRules {
  readonly league: LeagueId;
  readonly inningsPerGame: number;
  readonly runCap: number | null;
  readonly openLastInning: boolean;
  readonly baseRunning: BaseRunning;
}

export function gameRules({ inningsPerGame, runCap, openLastInning }: LeagueRules): GameRules {
  return { innings: inningsPerGame, runCap, openLastInning };
}
