import { evaluate, type Evaluation } from '../engine/evaluate';
import type { Batter } from '../engine/plays';
import { AUTOMATIC_OUT_BATTER, modelRoster } from '../league/batters';
import { gameRules, type LeagueRules } from '../league/rules';
import { AUTOMATIC_OUT } from '../team/lineup';
import type { Stats } from '../team/stats';

/** All of a team's players, whether they bat or not. */
export type Roster = readonly (Stats & { readonly id: string })[];

export type Projection =
  | ({ readonly ok: true } & Evaluation)
  | { readonly ok: false; readonly reason: 'playerRemoved' | 'nobodyMakesOuts' };

/** The batters for these player ids, or null if one is not on the roster. */
export function battersOf(order: readonly string[], roster: Roster, rules: LeagueRules): Batter[] | null {
  const byId = new Map(modelRoster(roster, rules).map((batter, at) => [roster[at].id, batter]));
  byId.set(AUTOMATIC_OUT, AUTOMATIC_OUT_BATTER);
  const batters = order.flatMap((id) => byId.get(id) ?? []);
  return batters.length === order.length ? batters : null;
}

export function project(order: readonly string[], roster: Roster, rules: LeagueRules): Projection {
  const batters = battersOf(order, roster, rules);
  if (batters === null) return { ok: false, reason: 'playerRemoved' };
  const evaluation = evaluate(batters, gameRules(rules));
  return Number.isFinite(evaluation.runs)
    ? { ok: true, ...evaluation }
    : { ok: false, reason: 'nobodyMakesOuts' };
}

/** Runs per game, or null where `project` gives a reason instead. */
export function projectRuns(order: readonly string[], roster: Roster, rules: LeagueRules): number | null {
  const projection = project(order, roster, rules);
  return projection.ok ? projection.runs : null;
}
