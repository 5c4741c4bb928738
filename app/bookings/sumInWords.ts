import type { EntryKind } from '@/domain/money/entries';
import type { Method } from '@/domain/schema/records';

const WORDS: Record<EntryKind, Record<Method, (amount: string) => string>> = {
  payment: {
    Cash: (amount) => `${amount} cash received at shop`,
    UPI: (amount) => `${amount} UPI received at shop`,
    Other: (amount) => `${amount} received at shop`,
  },
  return: {
    Cash: (amount) => `${amount} cash returned`,
    UPI: (amount) => `${amount} returned by UPI`,
    Other: (amount) => `${amount} returned`,
  },
};

/** "₹560 cash received at shop" */
export function sumInWords(kind: EntryKind, amount: string, method: Method = 'Other'): string {
  return WORDS[kind][method](amount);
}
