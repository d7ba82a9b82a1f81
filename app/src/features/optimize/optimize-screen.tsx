import { planGame, type GamePlan, type GameSetup } from '@lineup/core/game/setup';
import { LINEUP_SIZE } from '@lineup/core/league/rules';
import { formatCount, MODE_NAMES, plural } from '@lineup/core/team/format';
import { router } from 'expo-router';
import Zap from 'lucide-react-native/icons/zap';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { keepResult } from '@/data/last-result';
import type { TeamProps } from '@/data/teams';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Reading, Scoreboard } from '@/ui/scoreboard';
import { Screen } from '@/ui/screen';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { Toggle } from '@/ui/toggle';
import { BatterPicker } from './batter-picker';
import { useSearch } from './use-search';

export function OptimizeScreen({ team, players }: TeamProps): ReactElement {
  const available = players.filter((player) => player.available).map(({ id }) => id);
  const [setup, setSetup] = useState<GameSetup>({
    selected: available,
    size: team.lineupSize,
    pickBest: false,
    locks: [],
  });
  const plan = useMemo(() => planGame(setup, players, team), [setup, players, team]);
  const [status, search] = useSearch();
  const frame = { title: 'Optimize', subtitle: team.name, parent: `/team/${team.id}` };

  function optimize(game: GamePlan): void {
    search(game, (outcome) => {
      keepResult(team.id, { ...outcome, setup });
      router.push(`/team/${team.id}/results`);
    });
  }

  if (status.is === 'running') {
    return (
      <Screen {...frame} footer={<Button label="Cancel" onPress={status.cancel} />}>
        <Scoreboard>
          <Reading main label="Orders evaluated" value={formatCount(status.evaluated)} testID="evaluated" />
          <ProgressBar label="Search progress" share={status.progress} />
        </Scoreboard>
        <Text tone="muted">Cancel at any time to keep the best order found so far.</Text>
      </Screen>
    );
  }

  const footer = (
    <>
      {status.is === 'failed' && <Notice kind="error" message="The search could not run. Try again." />}
      <Text variant="label" role="status" tone={plan.ok ? 'muted' : 'danger'} className="text-center">
        {plan.ok ? `${plural(plan.orders, 'order')} · ${MODE_NAMES[plan.mode]}` : plan.message}
      </Text>
      <Button
        kind="primary"
        label="Optimize"
        icon={Zap}
        disabled={!plan.ok}
        onPress={() => plan.ok && optimize(plan)}
      />
    </>
  );
  return (
    <Screen {...frame} footer={footer}>
      <View>
        <Stepper
          label="Batters"
          value={setup.size}
          min={LINEUP_SIZE.min}
          max={Math.min(LINEUP_SIZE.max, available.length)}
          onChange={(size) =>
            setSetup({ ...setup, size, locks: setup.locks.filter(({ slot }) => slot <= size) })
          }
        />
        <Toggle
          label={`Pick my best ${setup.size}`}
          detail="Chooses the starters and their order together"
          value={setup.pickBest}
          onChange={(pickBest) => setSetup({ ...setup, pickBest })}
        />
      </View>
      <BatterPicker players={players} setup={setup} onChange={setSetup} />
    </Screen>
  );
}
