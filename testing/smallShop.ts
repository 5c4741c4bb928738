import { saveCustomer } from '@/domain/customers/form';
import { saveBooking } from '@/domain/editor/save';
import {
  bookingValues,
  itemValues,
  type BookingValues,
  type ItemValues,
} from '@/domain/editor/values';
import { advanceBooking } from '@/domain/flow/moves';
import { applyChange } from '@/domain/integrity/applyChange';
import { savePriceEntry, type PriceEntry, type PriceList } from '@/domain/prices/priceLists';
import type { Booking, Status } from '@/domain/schema/records';
import { newShop, type Change, type Shop } from '@/domain/shop/shop';

import { seededRandom } from './random';

export const TODAY = '2027-03-10';

/** A small shop that tests change through the app's own rules: shirts at ₹400, buttons at ₹30. */
export class SmallShop {
  readonly newId = seededRandom(1).uuid;
  today = TODAY;
  shop: Shop = newShop(this.newId);

  readonly shirt = this.shop.garmentTypes[0]!.id;
  readonly trouser = this.shop.garmentTypes[1]!.id;
  readonly shirtBasic = this.addPrice('stitchingPackages', 'Shirt basic', 40_000, this.shirt);
  readonly trouserBasic = this.addPrice('stitchingPackages', 'Trouser basic', 55_000, this.trouser);
  readonly buttons = this.addPrice('extraServices', 'Button fitting', 3_000);
  readonly asha = this.addCustomer('Asha Rao', '9000054321');

  apply(change: Change): Shop {
    const now = new Date(`${this.today}T12:00`).toISOString();
    this.shop = applyChange(this.shop, change, { now, today: this.today, newId: this.newId });
    return this.shop;
  }

  addPrice(list: PriceList, name: string, price: number, garmentTypeId?: string): string {
    const id = this.newId();
    this.apply(savePriceEntry(list, { id, name, price, garmentTypeId, active: true }));
    return id;
  }

  editPrice(list: PriceList, id: string, edit: Partial<PriceEntry>): void {
    this.apply(
      savePriceEntry(list, { ...this.shop[list].find((entry) => entry.id === id)!, ...edit }),
    );
  }

  addCustomer(
    name: string,
    phone: string,
    more: { altPhone?: string; notes?: string } = {},
  ): string {
    const id = this.newId();
    this.apply(saveCustomer({ id, name, phone, ...more }));
    return id;
  }

  item(edit: Partial<ItemValues> = {}): ItemValues {
    return {
      ...itemValues(this.newId()),
      garmentTypeId: this.shirt,
      packageId: this.shirtBasic,
      ...edit,
    };
  }

  /** The form of the base case: 2 shirts and button fitting × 2, which make ₹860. */
  form(edit: Partial<BookingValues> = {}): BookingValues {
    return {
      ...bookingValues(this),
      customerId: this.asha,
      items: [this.item({ quantity: '2' })],
      services: [{ id: this.newId(), serviceId: this.buttons, quantity: '2' }],
      ...edit,
    };
  }

  save(values: BookingValues): Booking {
    this.apply(saveBooking(values));
    return this.booking(values.id);
  }

  book(
    edit: Partial<BookingValues> = {},
    status: Exclude<Status, 'Cancelled'> = 'Booked',
  ): Booking {
    const { id } = this.save(this.form(edit));
    while (this.booking(id).status !== status)
      this.apply(advanceBooking(id, this.booking(id).status));
    return this.booking(id);
  }

  booking(id: string): Booking {
    return this.shop.bookings.find((booking) => booking.id === id)!;
  }

  reopen(id: string): BookingValues {
    return bookingValues(this, this.booking(id));
  }
}
