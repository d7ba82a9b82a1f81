import { DEMO_PLAYERS, DEMO_TEAM } from '@lineup/core/team/demo';
import type { Player } from '@lineup/core/team/player';
import type { Team } from '@lineup/core/team/team';

export interface TeamProps {
  team: Team;
  players: readonly Player[];
}

export const TEAMS: readonly TeamProps[] = [{ team: DEMO_TEAM, players: DEMO_PLAYERS }];
