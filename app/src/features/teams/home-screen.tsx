import { formatDate, plural, SPORT_NAMES } from '@lineup/core/team/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLastResult } from '@/data/last-result';
import { TEAMS, type TeamProps } from '@/data/teams';
import { EmptyState } from '@/ui/empty-state';
import { Plate } from '@/ui/plate';
import { Row } from '@/ui/row';
import { Scoreboard } from '@/ui/scoreboard';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

function TeamRow({ team, players }: TeamProps): ReactElement {
  const result = useLastResult(team.id);
  const [initial] = team.name;
  return (
    <Row
      named
      title={team.name}
      detail={`${SPORT_NAMES[team.sport]} · ${plural(players.length, 'player')}`}
      leading={<Plate label={initial.toUpperCase()} size={44} outlined={team.isDemo} />}
      trailing={
        team.isDemo && (
          <View>
            <Tag label="Demo" kind="changed" />
          </View>
        )
      }
      onPress={() => router.push(`/team/${team.id}`)}
    >
      <Text variant="caption" tone="muted">
        {result ? `Optimized ${formatDate(result.finishedAt)}` : 'Not optimized yet'}
      </Text>
    </Row>
  );
}

export function HomeScreen(): ReactElement {
  return (
    <Screen title="Lineup Optimizer">
      <Scoreboard>
        <Text variant="title">Bat the order that scores the most runs.</Text>
        <Text tone="muted">Open the demo team to see it work. It needs no account and no signal.</Text>
      </Scoreboard>
      <Section title="Teams">
        {TEAMS.map((entry) => (
          <TeamRow key={entry.team.id} {...entry} />
        ))}
      </Section>
      <EmptyState
        title="Create your first team"
        message="Your own teams will be listed here. This version comes with the demo team only."
      />
    </Screen>
  );
}
