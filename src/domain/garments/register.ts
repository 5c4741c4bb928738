import { positionIn } from '../arrays/sorted';
import { activeBookings } from '../bookings/queries';
import { matchingCustomerIds, searchTerms } from '../customers/search';
import { liveIndex, type LiveIndex } from '../indexes/liveIndex';
import type { Booking, BookingItem } from '../schema/records';
import type { Shop } from '../shop/shop';
import { fold } from '../values/text';

export interface RegisterEntry {
  id: string;
  booking: Booking;
  item: BookingItem;
  fabricSlot: number;
  designSlot: number;
  customerSlot: number;
}

/**
 * Each different text and each customer has a numbered slot. A search tests the slots and then only
 * looks entries up by number, which is several times quicker than reading each entry's texts.
 */
interface Register {
  /** In the reverse of the order shown, so that new ones are appended. */
  entries: RegisterEntry[];
  textSlots: Map<string, number>;
  foldedTexts: string[];
  customerSlots: Map<string, number>;
}

function slotIn(slots: Map<string, number>, key: string): number {
  return slots.get(key) ?? slots.set(key, slots.size).size - 1;
}

function textSlot({ textSlots, foldedTexts }: Register, text = ''): number {
  const slot = slotIn(textSlots, text);
  foldedTexts[slot] ??= fold(text);
  return slot;
}

function positionOf({ entries }: Register, { number }: Booking): number {
  return positionIn(entries, (entry) => entry.booking.number < number);
}

function registerIndex(): LiveIndex<Booking, Register> {
  return liveIndex<Booking, Register>({
    create: () => ({
      entries: [],
      textSlots: new Map(),
      foldedTexts: [],
      customerSlots: new Map(),
    }),
    add: (register, booking) => {
      const customerSlot = slotIn(register.customerSlots, booking.customerId);
      const entries = booking.items.map((item) => ({
        id: item.id,
        booking,
        item,
        fabricSlot: textSlot(register, item.fabric),
        designSlot: textSlot(register, item.design),
        customerSlot,
      }));
      register.entries.splice(positionOf(register, booking), 0, ...entries.reverse());
    },
    remove: (register, booking) =>
      register.entries.splice(positionOf(register, booking), booking.items.length),
  });
}

/** Every garment ever booked. */
export const WHOLE_REGISTER = registerIndex();
/** The screen opens on this one, and so never waits for the whole history. */
const ACTIVE_REGISTER = registerIndex();

function holding(shop: Shop, register: Register, term: string): (entry: RegisterEntry) => boolean {
  const texts = register.foldedTexts.map((text) => text.includes(term));
  const customerIds = matchingCustomerIds(shop, term);
  const customers = Array.from(register.customerSlots.keys(), (id) => customerIds.has(id));
  return ({ fabricSlot, designSlot, customerSlot }) =>
    (texts[fabricSlot] || texts[designSlot] || customers[customerSlot]) === true;
}

export interface RegisterView {
  activeOnly: boolean;
  garmentTypeId?: string;
  query: string;
}

/** Newest first. Each word of the query may be in the fabric, the design or the customer. */
export function searchRegister(
  shop: Shop,
  { activeOnly, garmentTypeId, query }: RegisterView,
): RegisterEntry[] {
  const register = activeOnly
    ? ACTIVE_REGISTER.of(activeBookings(shop.bookings))
    : WHOLE_REGISTER.of(shop.bookings);
  let { entries } = register;
  for (const term of searchTerms(query)) entries = entries.filter(holding(shop, register, term));
  if (garmentTypeId) entries = entries.filter(({ item }) => item.garmentTypeId === garmentTypeId);
  return entries.slice().reverse();
}
