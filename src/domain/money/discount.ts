import { z } from 'zod';

import { standingOf, type Standing } from './bill';
import { updateBooking } from '../bookings/update';
import * as field from '../schema/fields';
import type { Booking } from '../schema/records';
import { typedMoneyOrBlank } from '../schema/typed';
import { Refusal } from '../shop/refusal';
import type { Change } from '../shop/shop';
import { formatMoney } from '../values/format';

/** An amount that may be left out: blank and 0 both mean none. */
export function typedMoneyOrNone(label: string): z.ZodType<number, string> {
  return typedMoneyOrBlank.transform((paise) => paise ?? 0).pipe(field.money(label));
}

export const discountFormSchema = z.object({ discount: typedMoneyOrNone('Discount') });

export function discountProblem(
  discount: number,
  total: number,
  symbol: string,
): string | undefined {
  if (discount <= total) return undefined;
  return `A discount of ${formatMoney(discount, symbol)} is more than the total of ${formatMoney(total, symbol)}`;
}

/** Where the money would stand with the discount as typed, if that could be saved. */
export function standingWithDiscount(booking: Booking, typed: string): Standing | undefined {
  const discount = discountFormSchema.shape.discount.safeParse(typed).data;
  if (discount === undefined || discount > booking.priceSnapshot.total) return undefined;
  return standingOf({ ...booking, discount });
}

/** Sets the booking's whole discount. 0 removes it. */
export function saveDiscount(bookingId: string, discount: number): Change {
  return updateBooking(bookingId, (booking, _context, { settings }) => {
    const problem = discountProblem(discount, booking.priceSnapshot.total, settings.currencySymbol);
    if (problem) throw new Refusal(problem, 'discount');
    return { ...booking, discount: discount || undefined };
  });
}
