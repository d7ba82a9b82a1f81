import type { Problem, SearchState } from '../problem';
import { createSearch } from '../search';

export function searchToTheEnd(problem: Problem): SearchState {
  return createSearch(problem).advance(() => false);
}
