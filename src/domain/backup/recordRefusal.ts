import { LIMITS } from '../schema/limits';
import { COLLECTION_RULES, type Collection } from '../shop/collections';
import { Refusal } from '../shop/refusal';
import { capitalised } from '../values/text';

/** "Booking 1: its customer is missing" */
export function refusalOf(record: string, problem: string): Refusal {
  return new Refusal(
    `${capitalised(record)}: ${problem.charAt(0).toLowerCase()}${problem.slice(1)}`,
  );
}

/** Names a record as the shopkeeper knows it, from whatever of it can be read. */
export function nameOf(collection: Collection, candidate: unknown, position: number): string {
  const { number, name }: Record<string, unknown> = Object(candidate);
  const { noun } = COLLECTION_RULES[collection];
  if (collection === 'bookings' && typeof number === 'number') return `${noun} ${number}`;
  if (typeof name === 'string' && name.trim() !== '') {
    return `${noun} ${name.slice(0, LIMITS.name)}`;
  }
  return `${noun} at place ${position + 1} in the file`;
}
