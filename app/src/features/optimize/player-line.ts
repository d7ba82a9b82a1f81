import { formatRate } from '@lineup/core/team/format';
import type { Player } from '@lineup/core/team/player';
import { rates } from '@lineup/core/team/stats';

/** The line under a player's name: "#7 · OBP .315 · SLG .420". */
export function playerLine(player: Player): string {
  const { obp, slg } = rates(player);
  const jersey = player.number === null ? [] : [`#${player.number}`];
  return [...jersey, `OBP\u00a0${formatRate(obp)}`, `SLG\u00a0${formatRate(slg)}`].join(' · ');
}
