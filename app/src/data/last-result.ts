import type { GameSetup } from '@lineup/core/game/setup';
import type { ResultMode } from '@lineup/core/team/lineup';
import { useSyncExternalStore } from 'react';

export interface SearchResult {
  setup: GameSetup;
  mode: ResultMode;
  evaluated: number;
  /** Player ids and runs per game, best first. */
  lineups: { order: string[]; runs: number }[];
  finishedAt: number;
}

// A search's result is held in memory only: it takes a moment to work out again.
const results = new Map<string, SearchResult>();
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function keepResult(teamId: string, result: Omit<SearchResult, 'finishedAt'>): void {
  results.set(teamId, { ...result, finishedAt: Date.now() });
  listeners.forEach((listener) => listener());
}

export function useLastResult(teamId: string): SearchResult | undefined {
  return useSyncExternalStore(subscribe, () => results.get(teamId));
}
