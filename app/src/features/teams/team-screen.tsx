import { LEAGUES } from '@lineup/core/league/leagues';
import { SPORT_NAMES } from '@lineup/core/team/format';
import { rates } from '@lineup/core/team/stats';
import { router } from 'expo-router';
import Zap from 'lucide-react-native/icons/zap';
import { useMemo, type ReactElement } from 'react';
import type { TeamProps } from '@/data/teams';
import { Button } from '@/ui/button';
import { Reading, Readings, Scoreboard } from '@/ui/scoreboard';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { RosterTable } from './roster-table';

export function TeamScreen({ team, players }: TeamProps): ReactElement {
  const lines = useMemo(() => players.map((player) => ({ player, rates: rates(player) })), [players]);
  return (
    <Screen
      wide
      title={team.name}
      subtitle={team.isDemo ? 'Demo team, with invented players' : undefined}
      parent="/"
      footer={
        <Button
          kind="primary"
          label="Optimize"
          icon={Zap}
          onPress={() => router.push(`/team/${team.id}/optimize`)}
        />
      }
    >
      <Scoreboard>
        <Text variant="overline" tone="primary">
          {`${SPORT_NAMES[team.sport]} · ${LEAGUES[team.league].name}`}
        </Text>
        <Readings>
          <Reading label="Players" value={String(players.length)} />
          <Reading label="In lineup" value={String(team.lineupSize)} />
          <Reading label="Innings" value={String(team.inningsPerGame)} />
        </Readings>
      </Scoreboard>
      <RosterTable lines={lines} />
    </Screen>
  );
}
