import type { LeagueRules } from '../league/rules';
import type { LineupFields } from '../team/lineup';
import { project, type Roster } from './projection';
import { statsHash } from './stats-hash';

export interface LineupStatus {
  readonly status: 'current' | 'stale' | 'playerRemoved';
  /** With today's stats. Null where a batter has been removed, or nobody can make an out. */
  readonly runs: number | null;
}

export function lineupStatus(
  lineup: Pick<LineupFields, 'order' | 'statsHash'>,
  roster: Roster,
  rules: LeagueRules,
): LineupStatus {
  const projection = project(lineup.order, roster, rules);
  if (!projection.ok && projection.reason === 'playerRemoved') return { status: 'playerRemoved', runs: null };
  return {
    status: statsHash(lineup.order, roster, rules) === lineup.statsHash ? 'current' : 'stale',
    runs: projection.ok ? projection.runs : null,
  };
}
