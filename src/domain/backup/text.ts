import { refuseOversizedBackup } from './format';
import type { OnProgress } from '../shop/progress';
import { Refusal } from '../shop/refusal';

/** Android reads a whole file as text on its Java heap, which a large backup would overflow. */
const BYTES_PER_PIECE = 512 * 1024;

export interface PickedFile {
  size: number;
  /** Called for each piece in turn, from the start of the file. */
  read: (start: number, length: number) => Promise<Uint8Array>;
}

export async function textOf({ size, read }: PickedFile, onProgress: OnProgress): Promise<string> {
  refuseOversizedBackup(size);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const pieces: string[] = [];
  for (let start = 0; start < size; start += BYTES_PER_PIECE) {
    await onProgress(start / size);
    const bytes = await read(start, BYTES_PER_PIECE);
    try {
      pieces.push(decoder.decode(bytes, { stream: start + BYTES_PER_PIECE < size }));
    } catch {
      throw new Refusal('This file is not a backup, or it was not saved as UTF-8 text');
    }
  }
  return pieces.join('');
}
