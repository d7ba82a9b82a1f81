// Hermes has no workers, so phones share the JavaScript thread with the interface.
export { runInSlices as runSearch } from './search-slices';
