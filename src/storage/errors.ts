import { Refusal } from '@/domain/shop/refusal';

export class SaveFailure extends Refusal {
  constructor(override readonly cause: unknown) {
    super('Could not save — storage full or unavailable');
  }
}

export type StoreProblem = 'unreadable' | 'wiped' | 'newer';

export class UnusableStore extends Error {
  constructor(readonly problem: StoreProblem) {
    super(`The stored records are ${problem}`);
  }
}
