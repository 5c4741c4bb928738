import type { Damage } from '@/domain/salvage/losses';
import { Refusal } from '@/domain/shop/refusal';

export class SaveFailure extends Refusal {
  constructor(override readonly cause: unknown) {
    super('Could not save — storage full or unavailable');
  }
}

export class NewerStore extends Error {}

/** Part of the shop is lost, or may be. The repository holds the rest until the user chooses. */
export class DamagedStore extends Refusal {
  constructor(readonly damage: Damage) {
    super('Some of your records could not be read');
  }
}
