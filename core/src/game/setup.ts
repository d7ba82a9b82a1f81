import { planSearch } from '../engine/plan';
import type { Problem } from '../engine/problem';
import { modelRoster } from '../league/batters';
import { gameRules, LINEUP_SIZE, type LeagueRules } from '../league/rules';
import type { Roster } from './projection';

/** Slots count from 1. */
export interface Lock {
  readonly slot: number;
  readonly playerId: string;
}

/** The coach's choices for one run. */
export interface GameSetup {
  readonly selected: readonly string[];
  readonly size: number;
  /** The search chooses who bats from among the selected players. */
  readonly pickBest: boolean;
  readonly locks: readonly Lock[];
}

export interface GamePlan {
  readonly ok: true;
  readonly problem: Problem;
  /** The player behind each of the problem's batters. */
  readonly playerIds: readonly string[];
  readonly mode: 'exhaustive' | 'search';
  readonly orders: number;
}

export const NOBODY_MAKES_OUTS = 'Nobody in this lineup ever makes an out, so an inning would never end';

/** The search that these choices ask for, or why there can be none, in the coach's words. */
export function planGame(
  setup: GameSetup,
  roster: Roster,
  rules: LeagueRules,
): GamePlan | { ok: false; message: string } {
  const refuse = (message: string) => ({ ok: false, message }) as const;
  const { size, locks, pickBest } = setup;
  if (size < LINEUP_SIZE.min || size > LINEUP_SIZE.max)
    return refuse(`A lineup has ${LINEUP_SIZE.min} to ${LINEUP_SIZE.max} batters, not ${size}`);

  const isSelected = (_: unknown, at: number): boolean => setup.selected.includes(roster[at].id);
  const playerIds = roster.filter(isSelected).map(({ id }) => id);
  if (pickBest ? playerIds.length < size : playerIds.length !== size)
    return refuse(`Select ${pickBest ? 'at least' : 'exactly'} ${size} players`);
  const stray = locks.find(({ slot, playerId }) => slot < 1 || slot > size || !playerIds.includes(playerId));
  if (stray) return refuse(`The lock on slot ${stray.slot} is outside this lineup of ${size}`);

  const problem: Problem = {
    batters: modelRoster(roster, rules).filter(isSelected),
    rules: gameRules(rules),
    size,
    constraints: locks.map(({ slot, playerId }) => ({
      kind: 'slots',
      batter: playerIds.indexOf(playerId),
      first: slot - 1,
      last: slot - 1,
    })),
  };
  const plan = planSearch(problem);
  if (plan.ok) return { ok: true, problem, playerIds, mode: plan.mode, orders: plan.orders };
  if (plan.refusal.code === 'nobodyMakesOuts') return refuse(NOBODY_MAKES_OUTS);
  const [one, other] = plan.refusal.constraints.map((index) => locks[index].slot);
  return refuse(
    one === other
      ? `Two players are locked to slot ${one}`
      : `One player is locked to slots ${one} and ${other}`,
  );
}
