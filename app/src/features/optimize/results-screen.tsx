import { formatGap } from '@lineup/core/game/ties';
import { LEAGUES } from '@lineup/core/league/leagues';
import { formatRuns, MODE_NAMES, plural } from '@lineup/core/team/format';
import type { Player } from '@lineup/core/team/player';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLastResult } from '@/data/last-result';
import type { TeamProps } from '@/data/teams';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Plate } from '@/ui/plate';
import { Row } from '@/ui/row';
import { Reading, Scoreboard } from '@/ui/scoreboard';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { CardSheet } from './card-sheet';
import { playerLine } from './player-line';

/** An alternative, told by the slots in which it differs from the best order. */
function changes(order: Player[], best: Player[]): string {
  return order
    .flatMap((player, at) => (player === best[at] ? [] : `${at + 1}.\u00a0${player.name}`))
    .join(', ');
}

export function ResultsScreen({ team, players }: TeamProps): ReactElement {
  const result = useLastResult(team.id);
  const [showsCard, setShowsCard] = useState(false);
  const frame = { title: 'Results', subtitle: team.name, parent: `/team/${team.id}/optimize` };
  if (!result) {
    return (
      <Screen {...frame}>
        <EmptyState title="No order yet" message="Choose who bats, and the best order appears here.">
          <Button kind="primary" label="Choose batters" onPress={() => router.dismissTo(frame.parent)} />
        </EmptyState>
      </Screen>
    );
  }

  const { mode, evaluated, setup, lineups } = result;
  const [best, ...others] = lineups;
  const playersOf = (order: string[]): Player[] =>
    order.flatMap((id) => players.filter((player) => player.id === id));
  const batting = playersOf(best.order);
  return (
    <Screen
      {...frame}
      footer={
        <Button kind="primary" label="Lineup card" icon={ClipboardList} onPress={() => setShowsCard(true)} />
      }
    >
      <Scoreboard>
        <Reading main label="Runs per game" value={formatRuns(best.runs)} testID="runs" />
        <View className="flex-row flex-wrap items-center gap-2">
          <Tag kind="strong" label={MODE_NAMES[mode]} />
          <Text variant="caption">{`${plural(evaluated, 'order')} evaluated`}</Text>
        </View>
        <Text
          variant="caption"
          tone="muted"
        >{`${LEAGUES[team.league].name} league · ${team.inningsPerGame} innings`}</Text>
      </Scoreboard>
      {mode === 'partial' && (
        <Notice
          kind="warning"
          message="The search was cancelled. This is the best order it had found, and a better one may exist."
        />
      )}
      <Section title="Batting order">
        <View role="list" aria-label="Batting order">
          {batting.map((player, at) => (
            <View key={player.id} role="listitem">
              <Row
                named
                title={player.name}
                detail={playerLine(player)}
                leading={<Plate label={String(at + 1)} />}
              >
                {setup.locks.some(({ playerId }) => playerId === player.id) && (
                  <Tag label="Locked" icon={Lock} />
                )}
              </Row>
            </View>
          ))}
        </View>
      </Section>
      {others.length > 0 && (
        <Section title="Next best orders" hint="The slots that differ, and runs per game against the best.">
          <View role="list" aria-label="Next best orders">
            {others.map(({ order, runs }) => (
              <View key={order.join()} role="listitem">
                <Row
                  title={changes(playersOf(order), batting)}
                  trailing={<Text variant="figure">{formatGap(runs, best.runs)}</Text>}
                />
              </View>
            ))}
          </View>
        </Section>
      )}
      {showsCard && (
        <CardSheet
          team={team}
          players={players}
          order={best.order}
          present={setup.selected}
          onClose={() => setShowsCard(false)}
        />
      )}
    </Screen>
  );
}
