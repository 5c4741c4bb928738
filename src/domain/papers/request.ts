import { duesReminder, readyMessage } from './messages';
import { openOrders } from './openOrders';
import type { Paper } from './paper';
import { slipFor } from './slip';
import { ticketFor } from './ticket';
import { findRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';
import type { Day } from '../values/dates';

const OF_A_BOOKING = { slip: slipFor, ticket: ticketFor, ready: readyMessage };

export type PaperRequest =
  | { kind: keyof typeof OF_A_BOOKING; bookingId: string }
  | { kind: 'reminder'; customerId: string }
  | { kind: 'openOrders' };

/** Undefined if the record that it is about has been deleted. */
export function paperFor(shop: Shop, request: PaperRequest, today: Day): Paper | undefined {
  if (request.kind === 'openOrders') return openOrders(shop, today);
  if (request.kind === 'reminder') {
    const customer = findRecord(shop, 'customers', request.customerId);
    return customer && duesReminder(shop, customer, today);
  }
  const booking = findRecord(shop, 'bookings', request.bookingId);
  return booking && OF_A_BOOKING[request.kind](shop, booking, today);
}
