import { MAX_FILE_BYTES, readRoster } from '@lineup/core/import/read-roster';
import type { PlayerFields } from '@lineup/core/team/player';
import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

export type FilePlayer = PlayerFields & { id: string };

/** The file's players, in order. Skipped rows are listed on standard error. */
export async function loadRoster(path: string): Promise<FilePlayer[]> {
  const bytes = await buffer(createReadStream(path, { end: MAX_FILE_BYTES })).catch(
    ({ code }: NodeJS.ErrnoException) => {
      throw new Error(code === 'ENOENT' ? `There is no file at ${path}` : `Cannot read ${path} (${code})`);
    },
  );
  if (bytes.length > MAX_FILE_BYTES) throw new Error('The file is over 1 MB');
  if (!isUtf8(bytes)) throw new Error('The file is not UTF-8 text. Save it as CSV UTF-8');
  const file = readRoster(bytes.toString());
  if (!file.ok) throw new Error(file.message);
  for (const { row, reason } of file.skipped) console.error(`Skipped row ${row}: ${reason}`);
  return file.players.map((player, at) => ({ ...player, id: String(at) }));
}
