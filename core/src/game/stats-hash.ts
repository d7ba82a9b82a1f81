import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { PLAYS, type PlayId } from '../engine/plays';
import type { LeagueRules } from '../league/rules';
import { battersOf, type Roster } from './projection';

const PLAY_IDS = Object.keys(PLAYS) as PlayId[];

/**
 * Hashes what the engine is given for this order, so it changes exactly when the projection can: with a
 * batter's line, the team's rates where they count, the rules, or any parameter of the model.
 */
export function statsHash(order: readonly string[], roster: Roster, rules: LeagueRules): string {
  const { inningsPerGame, runCap, openLastInning } = rules;
  const numbers = [
    inningsPerGame,
    runCap ?? 0,
    Number(runCap !== null && openLastInning),
    ...(battersOf(order, roster, rules) ?? []).flatMap((batter) => PLAY_IDS.map((play) => batter[play] ?? 0)),
  ];
  return bytesToHex(sha256(new Uint8Array(Float64Array.from(numbers).buffer)).subarray(0, 12));
}
