import { readBackup } from '@/domain/backup/read';
import { writeBackup } from '@/domain/backup/write';
import type { Shop } from '@/domain/shop/shop';

import { pickedFile } from './memoryFiles';

const noProgress = async (): Promise<void> => undefined;

export async function exported(shop: Shop, at = '2027-03-10T06:30:00.000Z'): Promise<string> {
  let text = '';
  await writeBackup(shop, at, (piece) => (text += piece), noProgress);
  return text;
}

export async function imported(text: string): Promise<Shop> {
  return (await readBackup(pickedFile(Buffer.from(text)), noProgress)).shop;
}

/** Rejects with import's own refusal if the shop's backup would not be taken. */
export async function reimported(shop: Shop): Promise<Shop> {
  return imported(await exported(shop));
}
