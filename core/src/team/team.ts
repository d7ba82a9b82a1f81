import * as z from 'zod/mini';
import { BASE_RUNNING, INNINGS, LEAGUE_IDS, LINEUP_SIZE, RUN_CAP, SPORTS } from '../league/rules';
import { nameSchema, timeSchema, wholeNumber } from './fields';

export const teamSchema = z.object({
  name: nameSchema,
  league: z.enum(LEAGUE_IDS, 'Choose a league'),
  sport: z.enum(SPORTS),
  inningsPerGame: wholeNumber(INNINGS),
  /** How many bat, unless everyone does. */
  lineupSize: wholeNumber(LINEUP_SIZE),
  everyoneBats: z._default(z.boolean(), false),
  runCap: z._default(z.nullable(wholeNumber(RUN_CAP)), null),
  openLastInning: z._default(z.boolean(), false),
  baseRunning: z._default(z.enum(BASE_RUNNING), 'league'),
  lastOptimizedAt: z._default(z.nullable(timeSchema), null),
});

export type TeamFields = z.output<typeof teamSchema>;
export type Team = TeamFields & { id: string; isDemo: boolean };
