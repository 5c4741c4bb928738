import type { Change, Collection } from './shop';
import { withoutRecord } from '../arrays/edit';

/** Stock has its own deletions, since a product takes its entries along and a level must hold. */
export type PlainlyDeleted = Exclude<Collection, 'products' | 'stockEntries'>;

/** `applyChange` refuses this while another record refers to the one deleted. */
export function deleteRecord(collection: PlainlyDeleted, id: string): Change {
  return (shop) => ({ [collection]: withoutRecord<{ id: string }>(shop[collection], id) });
}
