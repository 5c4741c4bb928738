import { lineAmount } from './pricing';
import type { Booking, Status } from '../schema/records';
import { requireRecord } from '../shop/lookup';
import type { Collections } from '../shop/shop';

// The one place where a booking's money is added up, whether it is saved or still a form.

/** Where a booking's money stands. Nothing is due on a cancelled one, which keeps what it holds. */
export interface Standing {
  kind: 'balance' | 'excess' | 'kept';
  amount: number;
}

export const STANDING_LABELS: Record<Standing['kind'], string> = {
  balance: 'Balance',
  excess: 'Advance excess',
  kept: 'Kept',
};

export interface Figures {
  total: number;
  discount: number;
  paid: number;
  returned: number;
  standing: Standing;
}

export interface PricedWork {
  id: string;
  /** The package or service, by the name that it was priced under. */
  name: string;
  /** Absent on a service's line. */
  garment?: string;
  quantity: number;
  price: number;
}

export interface BillLine extends PricedWork {
  amount: number;
}

export interface Bill extends Figures {
  lines: BillLine[];
}

type Amounts = readonly { amount: number }[];

/** All that bears on a bill apart from its lines. A saved booking is one. */
export interface Dealings {
  status: Status;
  discount?: number;
  payments: Amounts;
  returns?: Amounts;
}

export function sumOf(amounts: Amounts = []): number {
  let sum = 0;
  for (const { amount } of amounts) sum += amount;
  return sum;
}

function standingFrom(status: Status, charged: number, held: number): Standing {
  if (status === 'Cancelled') {
    return held > 0 ? { kind: 'kept', amount: held } : { kind: 'balance', amount: 0 };
  }
  return held > charged
    ? { kind: 'excess', amount: held - charged }
    : { kind: 'balance', amount: charged - held };
}

export function figuresFrom(total: number, dealings: Dealings): Figures {
  const discount = dealings.discount ?? 0;
  const paid = sumOf(dealings.payments);
  const returned = sumOf(dealings.returns);
  const standing = standingFrom(dealings.status, total - discount, paid - returned);
  return { total, discount, paid, returned, standing };
}

/** The bill without its lines. It looks nothing up, so it suits a pass over every booking. */
export function figuresOf(booking: Booking): Figures {
  return figuresFrom(booking.priceSnapshot.total, booking);
}

export function standingOf(booking: Booking): Standing {
  return figuresOf(booking).standing;
}

/** The standing's amount if it is of this kind, else 0. */
export function amountOf(kind: Standing['kind'], standing: Standing): number {
  return standing.kind === kind ? standing.amount : 0;
}

/** What the customer still owes on a booking. */
export function dueOn(booking: Booking): number {
  return amountOf('balance', standingOf(booking));
}

/** What the shop has been paid and has not returned. */
export function heldOn({ payments, returns }: Dealings): number {
  return sumOf(payments) - sumOf(returns);
}

export function billFrom(work: readonly PricedWork[], dealings: Dealings): Bill {
  const lines = work.map((line) => ({ ...line, amount: lineAmount(line.quantity, line.price) }));
  return { lines, ...figuresFrom(sumOf(lines), dealings) };
}

export function billOf(shop: Collections, booking: Booking): Bill {
  const items = booking.items.map((item): PricedWork => ({
    id: item.id,
    name: item.packageName ?? requireRecord(shop, 'stitchingPackages', item.packageId).name,
    garment: requireRecord(shop, 'garmentTypes', item.garmentTypeId).name,
    quantity: item.quantity,
    price: item.packagePrice,
  }));
  const services = booking.services.map(({ id, name, quantity, price }): PricedWork => ({
    id,
    name,
    quantity,
    price,
  }));
  return billFrom([...items, ...services], booking);
}

/** The rows above the standing, in order. A discount or a return of nothing has no row. */
export function figureRows(figures: Figures): { label: string; amount: number }[] {
  const { total, discount, paid, returned } = figures;
  return [
    { label: 'Estimated total', amount: total },
    ...(discount > 0 ? [{ label: 'Discount', amount: discount }] : []),
    { label: 'Paid', amount: paid },
    ...(returned > 0 ? [{ label: 'Returned', amount: returned }] : []),
  ];
}
