import { isDueToday, isOverdue } from './status';
import type { Booking, BookingItem } from '../schema/records';
import { requireRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';
import { formatDay, formatTime, type Day } from '../values/dates';
import { formatMeasure } from '../values/format';
import { joinPresent } from '../values/text';
import { fromThousandths, toThousandths } from '../values/typedNumber';

export function garmentAndCount(shop: Shop, item: BookingItem): string {
  return `${requireRecord(shop, 'garmentTypes', item.garmentTypeId).name} × ${item.quantity}`;
}

/** "Shirt × 2 + 3 more" */
export function garmentSummary(shop: Shop, { items }: Booking): string {
  const [first] = items;
  const more = items.length - 1;
  return joinPresent([first && garmentAndCount(shop, first), more > 0 && `${more} more`], ' + ');
}

export function dueSummary(booking: Booking, today: Day): string {
  const day = isDueToday(booking, today) ? 'today' : formatDay(booking.dueDate);
  const due = joinPresent([day, booking.dueTime && formatTime(booking.dueTime)], ', ');
  return isOverdue(booking, today) ? `Overdue since ${due}` : `Due ${due}`;
}

export function pieceCount({ items }: Booking): number {
  return items.reduce((sum, item) => sum + item.quantity, 0);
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
