import type { BookingItem } from '../schema/records';
import { joinPresent } from '../values/text';

/** "Mandarin" and "Mandarin collar" both read "Mandarin collar". */
export function withNoun(typed: string, noun: string): string {
  const text = typed.trim();
  return text === '' || text.toLowerCase().includes(noun) ? text : `${text} ${noun}`;
}

/** "Linen · Slim fit · Mandarin collar". */
export function describeStyle({ fabric, design, collar = '', cuff = '' }: BookingItem): string {
  return joinPresent([fabric, design, withNoun(collar, 'collar'), withNoun(cuff, 'cuff')]);
}
