import type { SearchState } from '@lineup/core/engine/problem';
import { createSearch } from '@lineup/core/engine/search';
import type { GamePlan } from '@lineup/core/game/setup';
import { useEffect, useRef, useState } from 'react';
import type { SearchResult } from '@/data/last-result';
import { runSearch } from '@/platform/search-runner';

type Outcome = Pick<SearchResult, 'mode' | 'evaluated' | 'lineups'>;
type Status =
  { is: 'idle' | 'failed' } | { is: 'running'; progress: number; evaluated: number; cancel: () => void };

function outcomeOf({ phase, mode, evaluated, best }: SearchState, { playerIds }: GamePlan): Outcome {
  const lineups = best.map(({ order, runs }) => ({ order: order.map((batter) => playerIds[batter]), runs }));
  return { mode: phase === 'searching' ? 'partial' : mode, evaluated, lineups };
}

/** Runs one search at a time, and stops it when the screen goes. */
export function useSearch(): [Status, (plan: GamePlan, onOutcome: (outcome: Outcome) => void) => void] {
  const [status, setStatus] = useState<Status>({ is: 'idle' });
  const stop = useRef(() => {});
  useEffect(() => () => stop.current(), []);

  function start(plan: GamePlan, onOutcome: (outcome: Outcome) => void): void {
    let latest: SearchState | undefined;
    const finish = (): void => {
      stop.current();
      setStatus({ is: 'idle' });
      // Cancel can come before the runner's first word. One step is enough to give an order.
      onOutcome(outcomeOf(latest ?? createSearch(plan.problem).advance(() => true), plan));
    };
    stop.current();
    setStatus({ is: 'running', progress: 0, evaluated: 0, cancel: finish });
    stop.current = runSearch(plan.problem, {
      onState(state) {
        latest = state;
        if (state.phase === 'done') finish();
        else
          setStatus({ is: 'running', progress: state.progress, evaluated: state.evaluated, cancel: finish });
      },
      onFailure() {
        stop.current();
        setStatus({ is: 'failed' });
      },
    });
  }
  return [status, start];
}
