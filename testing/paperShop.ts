import { updateBooking } from '@/domain/bookings/update';
import { saveEntry } from '@/domain/money/entries';
import type { Booking } from '@/domain/schema/records';

import { SmallShop } from './smallShop';

export const SHIRT_FIGURES = {
  takenOn: '2027-03-01',
  unit: 'in' as const,
  figures: [
    ['Length', 29],
    ['Chest', 40.5],
    ['Stomach', 36],
    ['Hip', 41],
    ['Shoulder', 17.75],
    ['Sleeve', 24.125],
    ['Cuff', 9.5],
    ['Neck', 15.5],
  ].map(([label, value], position) => ({
    key: position + 1,
    label: String(label),
    value: Number(value),
  })),
};

/** A shop with a letterhead, and the ₹860 booking with everything on it that a paper could show. */
export class PaperShop extends SmallShop {
  readonly bookingId: string;

  constructor() {
    super();
    this.apply(({ settings }) => ({
      settings: {
        ...settings,
        shopName: 'Needle & Co',
        shopAddress: '12 Market Road\nPune',
        shopPhone: '02012345678',
        slipFooter: 'Please bring this slip.',
      },
    }));
    const { id } = this.book({
      items: [this.item({ quantity: '2', fabric: 'Ivory linen', itemNotes: 'Two pockets' })],
      trialDate: '2027-03-14',
      notes: 'Haggles',
      completionNotes: 'Ring 9000011111 first',
    });
    this.bookingId = id;
    const money = { id: this.newId(), method: 'UPI', note: 'From her brother' } as const;
    this.apply(saveEntry(id, { ...money, kind: 'payment', amount: 30_000 }));
    this.apply(saveEntry(id, { id: this.newId(), kind: 'return', amount: 5_000, method: 'Cash' }));
    this.amend(({ items }) => ({
      discount: 6_000,
      oldBillNumber: 'B-114',
      items: [
        { ...items[0]!, given: 1, tailor: 'Salim', wearer: 'Rohan', measurements: SHIRT_FIGURES },
      ],
    }));
  }

  amend(edit: (booking: Booking) => Partial<Booking>): void {
    this.apply(updateBooking(this.bookingId, (booking) => ({ ...booking, ...edit(booking) })));
  }
}
