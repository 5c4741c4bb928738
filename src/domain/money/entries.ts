import { sumOf } from './bill';
import { withoutRecord, withRecord } from '../arrays/edit';
import { updateBooking } from '../bookings/update';
import type { Booking, Method, MoneyReturn, Payment } from '../schema/records';
import { Refusal } from '../shop/refusal';
import type { Change, ChangeContext, Shop } from '../shop/shop';
import { dayOfInstant, momentOf, type Day } from '../values/dates';
import { formatMoney } from '../values/format';

export type EntryKind = 'payment' | 'return';

/** A payment or a return, in the one shape that lists and forms use. Its amount is above 0. */
export interface MoneyEntry extends Omit<Payment, 'receivedAt'> {
  kind: EntryKind;
  at: string;
}

export interface EntryInput extends Pick<MoneyEntry, 'kind' | 'id' | 'amount' | 'method' | 'note'> {
  /** Left out for today or, in a correction, for the day that the entry has. */
  day?: Day;
}

type Clock = Pick<ChangeContext, 'now' | 'today'>;

export function methodLabel(method: Method | undefined): string {
  return method ?? 'Not noted';
}

export function takesPayments({ status }: Pick<Booking, 'status'>): boolean {
  return status !== 'Cancelled';
}

export function paymentEntry({ receivedAt, ...payment }: Payment): MoneyEntry {
  return { ...payment, kind: 'payment', at: receivedAt };
}

function returnEntry({ returnedAt, ...moneyReturn }: MoneyReturn): MoneyEntry {
  return { ...moneyReturn, kind: 'return', at: returnedAt };
}

/** A booking's payments and returns together, oldest first. */
export function entriesOf({ payments, returns = [] }: Booking): MoneyEntry[] {
  return [...payments.map(paymentEntry), ...returns.map(returnEntry)]
    .map((entry) => ({ entry, time: Date.parse(entry.at) }))
    .sort((one, other) => one.time - other.time)
    .map(({ entry }) => entry);
}

export function findEntry(
  { payments, returns }: Booking,
  kind: EntryKind,
  entryId: string | undefined,
): MoneyEntry | undefined {
  if (kind === 'payment') {
    const payment = payments.find(({ id }) => id === entryId);
    return payment && paymentEntry(payment);
  }
  const moneyReturn = returns?.find(({ id }) => id === entryId);
  return moneyReturn && returnEntry(moneyReturn);
}

function timeFor(
  day: Day | undefined,
  saved: MoneyEntry | undefined,
  { now, today }: Clock,
): Pick<MoneyEntry, 'at' | 'dayOnly'> {
  if (saved && (!day || day === dayOfInstant(saved.at))) {
    return { at: saved.at, dayOnly: saved.dayOnly };
  }
  if (day && day > today) throw new Refusal('Date cannot be later than today', 'day');
  if (!saved && (!day || day === today)) return { at: now };
  return { at: momentOf(day ?? today).toISOString(), dayOnly: true };
}

/** Refuses a booking whose payments have been brought below what was returned from them. */
export function withReturnsCovered(booking: Booking, { settings }: Shop, field?: string): Booking {
  const [paid, returned] = [sumOf(booking.payments), sumOf(booking.returns)];
  if (returned <= paid) return booking;
  const money = (paise: number): string => formatMoney(paise, settings.currencySymbol);
  throw new Refusal(
    `${money(returned)} has been returned, so what was paid cannot fall to ${money(paid)}. Correct the return first`,
    field,
  );
}

/** Adds the payment or return, or corrects the one with its id. */
export function withEntry(booking: Booking, input: EntryInput, clock: Clock, shop: Shop): Booking {
  const { kind, day, ...details } = input;
  const saved = findEntry(booking, kind, input.id);
  const { at, dayOnly } = timeFor(day, saved, clock);
  const entry = { ...details, bookingId: booking.id, dayOnly };

  if (kind === 'payment') {
    if (!saved && !takesPayments(booking)) {
      throw new Refusal('A cancelled booking takes no new payments');
    }
    const payments = withRecord(booking.payments, { ...entry, receivedAt: at });
    return withReturnsCovered({ ...booking, payments }, shop, 'amount');
  }
  const returns = booking.returns ?? [];
  const held = sumOf(booking.payments) - sumOf(withoutRecord(returns, input.id));
  if (input.amount > held) {
    const money = (paise: number): string => formatMoney(paise, shop.settings.currencySymbol);
    throw new Refusal(
      `Only ${money(held)} is held on this booking, so ${money(input.amount)} cannot be returned`,
      'amount',
    );
  }
  return { ...booking, returns: withRecord(returns, { ...entry, returnedAt: at }) };
}

export function withoutEntry(booking: Booking, kind: EntryKind, id: string): Booking {
  if (kind === 'payment') return { ...booking, payments: withoutRecord(booking.payments, id) };
  const returns = withoutRecord(booking.returns ?? [], id);
  return { ...booking, returns: returns.length > 0 ? returns : undefined };
}

export function saveEntry(bookingId: string, input: EntryInput): Change {
  return updateBooking(bookingId, (booking, clock, shop) => withEntry(booking, input, clock, shop));
}

export function deleteEntry(bookingId: string, kind: EntryKind, id: string): Change {
  return updateBooking(bookingId, (booking, _clock, shop) =>
    withReturnsCovered(withoutEntry(booking, kind, id), shop),
  );
}
