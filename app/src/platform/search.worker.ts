import type { Problem } from '@lineup/core/engine/problem';
import { runInSlices } from './search-slices';

self.onmessage = ({ data }: MessageEvent<Problem>) => {
  runInSlices(data, { onState: (state) => self.postMessage(state), onFailure: () => self.postMessage(null) });
};
