import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import type { LeagueId } from '@lineup/core/league/rules';
import { NO_STATS, type Stats } from '@lineup/core/team/stats';

export interface Season {
  readonly league: Exclude<LeagueId, 'standard'>;
  readonly runs: number;
  readonly line: Stats;
}

const read = (...path: string[]): string => readFileSync(join(...path), 'utf8');
const lineOf = (counts: Partial<Stats>): Stats => ({ ...NO_STATS, noStats: false, ...counts });

export function amateurSeasons(folder: string): Season[] {
  const seasons: Season[] = JSON.parse(read(folder, 'data/amateur-team-seasons.json'));
  return seasons.map((season) => ({ ...season, line: lineOf(season.line) }));
}

export function collegeSeasons(folder: string): Season[] {
  const { data } = Papa.parse<Record<string, number>>(read(folder, 'data/ncaa-softball-team-seasons.csv'), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  return data.map((row) => ({
    league: 'college-softball',
    runs: row.R,
    line: lineOf({
      pa: row.PA,
      ab: row.AB,
      h: row.H,
      doubles: row['2B'],
      triples: row['3B'],
      hr: row.HR,
      bb: row.BB,
      hbp: row.HBP,
      so: row.SO,
      sb: row.SB,
      cs: row.CS,
    }),
  }));
}

/** The GameChanger rosters, which are the amateur ones. */
export function amateurRosters(folder: string): Stats[][] {
  return readdirSync(join(folder, 'stats-files'))
    .filter((name) => /^gc-.*\.expected\.json$/.test(name))
    .map((name): Partial<Stats>[] => JSON.parse(read(folder, 'stats-files', name)))
    .map((players) => players.map(lineOf));
}
