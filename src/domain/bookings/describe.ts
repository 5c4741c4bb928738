import { givenSummary, pieceCount } from './pieces';
import { isActive, isDueToday, isOverdue } from './status';
import type { Booking, BookingItem } from '../schema/records';
import { requireRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';
import { dayOfInstant, formatDay, formatTime, type Day } from '../values/dates';
import { formatMeasure } from '../values/format';
import { isolated, joinPresent } from '../values/text';
import { fromThousandths, toThousandths } from '../values/typedNumber';

export function garmentAndCount(shop: Shop, item: BookingItem): string {
  const { name } = requireRecord(shop, 'garmentTypes', item.garmentTypeId);
  return `${isolated(name)} × ${item.quantity}`;
}

/** "Shirt × 2 + 3 more" */
export function garmentSummary(shop: Shop, { items }: Booking): string {
  const [first] = items;
  const more = items.length - 1;
  return joinPresent([first && garmentAndCount(shop, first), more > 0 && `${more} more`], ' + ');
}

/** "Shirt × 2 + 1 more · 5 pieces", or with some handed over early, "… · 2 of 5 given". */
export function workSummary(shop: Shop, booking: Booking): string {
  const pieces = booking.items.length > 1 && `${pieceCount(booking)} pieces`;
  return joinPresent([garmentSummary(shop, booking), givenSummary(booking) ?? pieces]);
}

/** Both are overdue, but late work waits on the shop, and ready clothes on their owner. */
export function delayOf(booking: Booking, today: Day): 'late' | 'waiting' | undefined {
  if (!isOverdue(booking, today)) return undefined;
  return booking.status === 'Ready' ? 'waiting' : 'late';
}

/** When a booking is due or, once it is closed, the day that it ended. */
export function dueSummary(booking: Booking, today: Day): string {
  const { status, statusHistory, updatedAt, dueDate, dueTime } = booking;
  if (!isActive(status)) {
    const ended = formatDay(dayOfInstant(statusHistory.at(-1)?.at ?? updatedAt));
    return status === 'Collected' ? `Collected on ${ended}` : `Cancelled on ${ended}`;
  }
  const delay = delayOf(booking, today);
  if (delay === 'waiting') return `Awaiting pickup, due ${formatDay(dueDate)}`;
  const day = isDueToday(booking, today) ? 'today' : formatDay(dueDate);
  const due = joinPresent([day, dueTime && formatTime(dueTime)], ', ');
  return delay === 'late' ? `Overdue since ${due}` : `Due ${due}`;
}

export function oldBillSummary({ oldBillNumber }: Booking): string | undefined {
  return oldBillNumber && `Old bill ${isolated(oldBillNumber)}`;
}

/** An item's metres are for the whole line, whatever its quantity. */
export function fabricMetresOf({ items }: Booking): number {
  return fromThousandths(
    items.reduce((sum, item) => sum + toThousandths(item.fabricMetres ?? 0), 0),
  );
}

export interface Instruction {
  label: string;
  text: string;
}

/** What the cutter needs to know about one item, leaving out whatever was not asked for. */
export function instructionsFor(item: BookingItem): Instruction[] {
  const metres =
    item.fabricMetres === undefined ? undefined : `${formatMeasure(item.fabricMetres)} m`;
  return [
    { label: 'Fabric', text: item.fabric },
    { label: 'Design', text: item.design },
    { label: 'Fabric needed', text: metres },
    { label: 'Collar', text: item.collar },
    { label: 'Cuff', text: item.cuff },
    { label: 'Button fitting', text: item.buttonFitting ? 'Yes' : undefined },
    { label: 'Size adjustment', text: item.sizeAdjustment },
    { label: 'Sleeve alteration', text: item.sleeveAlteration },
    { label: 'Notes', text: item.itemNotes },
  ].filter((line): line is Instruction => line.text !== undefined);
}
