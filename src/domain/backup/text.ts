import { refuseOversizedBackup } from './size';
import type { PickedFile } from '../files/files';
import type { OnProgress } from '../shop/progress';
import { Refusal } from '../shop/refusal';

const BYTES_PER_PIECE = 128 * 1024;

/** Gives the next piece of a text at each call, and undefined at its end. */
export type NextPiece = () => Promise<string | undefined>;

export function piecesOf({ size, read }: PickedFile, onProgress: OnProgress): NextPiece {
  refuseOversizedBackup(size);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let start = 0;
  return async () => {
    await onProgress(start === 0 ? 0 : Math.min(1, start / size));
    const bytes = await read(start, BYTES_PER_PIECE);
    if (bytes.length === 0) return undefined;
    start += bytes.length;
    // Some apps hand a file over without its size.
    refuseOversizedBackup(start);
    try {
      return decoder.decode(bytes, { stream: true });
    } catch {
      throw new Refusal(
        'This file is not a backup, or another program has saved it in a form other than UTF-8',
      );
    }
  };
}
