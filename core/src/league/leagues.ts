import type { TeamFields } from '../team/team';
import type { LeagueId, Sport } from './rules';

export interface League {
  readonly name: string;
  /** One plain line, for a coach who is choosing. */
  readonly description: string;
  readonly sport: Sport;
  readonly innings: number;
  /** The usual choices of who bats. The first is the default. */
  readonly lineupSizes: readonly (number | 'everyone')[];
  readonly runCap: number | null;
  readonly coed: boolean;
}

const BASEBALL = { sport: 'baseball', runCap: null, coed: false } as const;
const SOFTBALL = { ...BASEBALL, sport: 'softball' } as const;

export const LEAGUES: Readonly<Record<LeagueId, League>> = {
  'little-league-minors': {
    ...BASEBALL,
    name: 'Little League Minors',
    description: '6 innings, everyone bats, 5 runs end an inning',
    innings: 6,
    lineupSizes: ['everyone'],
    runCap: 5,
  },
  'little-league-majors': {
    ...BASEBALL,
    name: 'Little League Majors',
    description: '6 innings, everyone bats',
    innings: 6,
    lineupSizes: ['everyone'],
  },
  'travel-baseball-12u': {
    ...BASEBALL,
    name: 'Travel baseball, 12U and under',
    description: '6 innings, bat 9, 10 or everyone, many steals',
    innings: 6,
    lineupSizes: ['everyone', 9, 10],
  },
  'travel-baseball-14u': {
    ...BASEBALL,
    name: 'Travel baseball, 13U and 14U',
    description: '7 innings, bat 9, 10 or everyone',
    innings: 7,
    lineupSizes: ['everyone', 9, 10],
  },
  'high-school-baseball': {
    ...BASEBALL,
    name: 'High school baseball',
    description: '7 innings, bat 9; also for 15U and up',
    innings: 7,
    lineupSizes: [9],
  },
  'youth-fastpitch': {
    ...SOFTBALL,
    name: 'Youth fastpitch',
    description: '6 innings, bat 9 or everyone, many steals',
    innings: 6,
    lineupSizes: ['everyone', 9],
  },
  'high-school-softball': {
    ...SOFTBALL,
    name: 'High school softball',
    description: '7 innings, bat 9',
    innings: 7,
    lineupSizes: [9],
  },
  'college-softball': {
    ...SOFTBALL,
    name: 'College softball',
    description: '7 innings, bat 9, few errors',
    innings: 7,
    lineupSizes: [9],
  },
  slowpitch: {
    ...SOFTBALL,
    name: 'Slowpitch',
    description: '7 innings, bat 10 or everyone, no steals',
    innings: 7,
    lineupSizes: ['everyone', 10],
  },
  'coed-slowpitch': {
    ...SOFTBALL,
    name: 'Coed slowpitch',
    description: '7 innings, no steals, men and women take turns',
    innings: 7,
    lineupSizes: ['everyone', 10],
    coed: true,
  },
  standard: {
    ...BASEBALL,
    name: 'Standard',
    description: '9 innings, bat 9, stats as entered, no steals or errors',
    innings: 9,
    lineupSizes: [9],
  },
};

/** What choosing a league fills in. The coach can change any of it. */
export function teamDefaults(league: LeagueId): Omit<TeamFields, 'name' | 'lastOptimizedAt'> {
  const { sport, innings, lineupSizes, runCap } = LEAGUES[league];
  return {
    league,
    sport,
    inningsPerGame: innings,
    lineupSize: lineupSizes.find((size) => size !== 'everyone') ?? 9,
    everyoneBats: lineupSizes[0] === 'everyone',
    runCap,
    openLastInning: false,
    baseRunning: 'league',
  };
}
