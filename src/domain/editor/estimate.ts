import { typedAdvance, typedDiscount } from './fields';
import { isPriced, readItem, readService, savedItem, type LineReading } from './lines';
import { bookingInEdit, type BookingLines, type BookingValues } from './values';
import { withoutRecord } from '../arrays/edit';
import { isActive } from '../bookings/status';
import { billFrom, figuresFrom, type Figures } from '../money/bill';
import { discountProblem } from '../money/discount';
import { takesPayments } from '../money/entries';
import type { Shop } from '../shop/shop';

export interface Estimate extends Figures {
  /** Each line by its id. The lists are apart, since an imported item and service may share one. */
  lines: Record<keyof BookingLines, Record<string, LineReading & { amount?: number }>>;
  /** Why a discount that can be read is left out. */
  discountProblem: string | undefined;
  /** Something cannot be counted yet and is left out. An item with no garment is not yet begun. */
  incomplete: boolean;
  /** Nothing would be left to hand over, so saving marks the booking Collected. */
  allGiven: boolean;
}

export function estimateOf(values: BookingValues, shop: Shop): Estimate {
  const saved = bookingInEdit(values, shop);
  const lines: Estimate['lines'] = { items: {}, services: {} };
  for (const line of values.items) lines.items[line.id] = readItem(line, shop, saved);
  for (const line of values.services) lines.services[line.id] = readService(line, shop, saved);

  const isPayable = !saved || takesPayments(saved);
  const advance = isPayable ? typedAdvance.safeParse(values.amount).data : 0;
  const dealings = {
    status: saved?.status ?? 'Booked',
    payments: [...withoutRecord(saved?.payments ?? [], values.paymentId), { amount: advance ?? 0 }],
    returns: saved?.returns,
  } as const;

  const priced = [...Object.values(lines.items), ...Object.values(lines.services)].filter(isPriced);
  const bill = billFrom(priced, dealings);
  priced.forEach((line, position) => Object.assign(line, { amount: bill.lines[position]?.amount }));

  const discount = typedDiscount.safeParse(values.discount).data;
  const tooLarge = discountProblem(discount ?? 0, bill.total, shop.settings.currencySymbol);
  const uncounted = values.items.length + values.services.length - priced.length;
  return {
    ...figuresFrom(bill.total, { ...dealings, discount: tooLarge ? 0 : discount }),
    lines,
    discountProblem: tooLarge,
    incomplete:
      advance === undefined ||
      discount === undefined ||
      tooLarge !== undefined ||
      uncounted > values.items.filter(({ garmentTypeId }) => garmentTypeId === '').length,
    allGiven:
      saved !== undefined &&
      isActive(saved.status) &&
      values.items.every((line) => {
        const reading = lines.items[line.id];
        return reading && isPriced(reading) && reading.quantity === savedItem(line, saved)?.given;
      }),
  };
}
