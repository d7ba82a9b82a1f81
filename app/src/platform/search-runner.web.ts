import type { SearchState } from '@lineup/core/engine/problem';
import type { SearchRunner } from './search-slices';

export const runSearch: SearchRunner = (problem, { onState, onFailure }) => {
  const worker = new Worker(new URL('./search.worker', window.location.href));
  const stop = (): void => {
    worker.onmessage = worker.onerror = null;
    worker.terminate();
  };
  worker.onmessage = ({ data }: MessageEvent<SearchState | null>) => (data ? onState(data) : onFailure());
  worker.onerror = onFailure;
  worker.postMessage(problem);
  return stop;
};
