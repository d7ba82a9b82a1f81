import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { TEAMS, type TeamProps } from '@/data/teams';
import { MissingScreen } from '@/ui/missing-screen';

/** A route under /team/ID: the screen with its team, or a way home if there is no such team. */
export function teamRoute(TeamScreen: ComponentType<TeamProps>): ComponentType {
  return function TeamRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const found = TEAMS.find(({ team }) => team.id === id);
    return found ? <TeamScreen {...found} /> : <MissingScreen what="team" />;
  };
}
