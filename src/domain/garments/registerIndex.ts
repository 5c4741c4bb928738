import { count, newTally, type ChoiceField, type Tally } from './choices';
import { positionIn } from '../arrays/sorted';
import { isActive } from '../bookings/status';
import { liveIndex } from '../indexes/liveIndex';
import type { Booking, BookingItem } from '../schema/records';
import { searchKey } from '../values/searchKey';

/**
 * One item of one booking. Each different text, customer and type has a numbered slot, so a search
 * tests each of them once, and then only looks entries up by number.
 */
export interface RegisterEntry {
  id: string;
  booking: Booking;
  item: BookingItem;
  // Copied from the records, which lie far apart in memory: a search never has to visit them.
  active: boolean;
  quantity: number;
  itemsInBooking: number;
  customer: number;
  type: number;
  fabric: number;
  design: number;
  wearer: number;
  tailor: number;
}

export interface Register {
  /** In the reverse of the order shown, so that new ones are appended. */
  entries: RegisterEntry[];
  tallies: Record<ChoiceField | 'wearer', Tally>;
  customerSlots: Map<string, number>;
  typeSlots: Map<string, number>;
  byOldBill: Map<string, Set<Booking>>;
}

function slotIn(slots: Map<string, number>, id: string): number {
  return slots.get(id) ?? slots.set(id, slots.size).size - 1;
}

/** The first entry of the booking with this number, or where it would go. */
export function positionOf({ entries }: Register, number: number): number {
  return positionIn(entries, (entry) => entry.booking.number < number);
}

/** An old bill number as searches compare it: "B-0104" is "b104". */
export function oldBillKey(text: string): string {
  return searchKey(text).joined.replace(/(^|\D)0+(?=\d)/g, '$1');
}

/** "B-104" is also found by 104 alone. */
function oldBillKeys({ oldBillNumber }: Booking): string[] {
  if (oldBillNumber === undefined) return [];
  return [oldBillNumber, ...(oldBillNumber.match(/\d+/g) ?? [])].map(oldBillKey);
}

/** Counts an item's texts in or out, and gives its entry. */
function counted(
  { tallies, customerSlots, typeSlots }: Register,
  booking: Booking,
  item: BookingItem,
  step: 1 | -1,
): RegisterEntry {
  count(tallies.collar, item.collar, step);
  count(tallies.cuff, item.cuff, step);
  return {
    id: item.id,
    booking,
    item,
    active: isActive(booking.status),
    quantity: item.quantity,
    itemsInBooking: booking.items.length,
    customer: slotIn(customerSlots, booking.customerId),
    type: slotIn(typeSlots, item.garmentTypeId),
    fabric: count(tallies.fabric, item.fabric, step),
    design: count(tallies.design, item.design, step),
    wearer: count(tallies.wearer, item.wearer, step),
    tailor: count(tallies.tailor, item.tailor, step),
  };
}

/** Every garment ever booked. It serves the register, the search of bookings, and suggestions. */
export const REGISTER = liveIndex<Booking, Register>({
  create: () => ({
    entries: [],
    tallies: {
      fabric: newTally(),
      design: newTally(),
      collar: newTally(),
      cuff: newTally(),
      tailor: newTally(),
      wearer: newTally(),
    },
    customerSlots: new Map(),
    typeSlots: new Map(),
    byOldBill: new Map(),
  }),
  add: (register, booking) => {
    const { entries, byOldBill } = register;
    const position = positionOf(register, booking.number);
    const added = booking.items.map((item) => counted(register, booking, item, 1)).reverse();
    // Hermes copies the whole array to grow it in `splice`, even at its end.
    if (position === entries.length) entries.push(...added);
    else entries.splice(position, 0, ...added);
    for (const key of oldBillKeys(booking)) {
      byOldBill.set(key, (byOldBill.get(key) ?? new Set<Booking>()).add(booking));
    }
  },
  remove: (register, booking) => {
    register.entries.splice(positionOf(register, booking.number), booking.items.length);
    for (const item of booking.items) counted(register, booking, item, -1);
    for (const key of oldBillKeys(booking)) register.byOldBill.get(key)?.delete(booking);
  },
});
