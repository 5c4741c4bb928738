import { fact, withoutEmptyBlocks, words, type Block, type Line, type Paper } from './paper';
import { bookingHeading, dueInFull, letterhead } from './parts';
import { bookedDayOf } from '../bookings/bookedOn';
import { givenSummary } from '../bookings/pieces';
import { isActive, STATUS_LABELS } from '../bookings/status';
import { billOf, figureRows, STANDING_LABELS, type Bill } from '../money/bill';
import { entriesOf } from '../money/entries';
import { SLIP_SIZES, type Booking } from '../schema/records';
import { requireRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';
import { dayOfInstant, formatDay, formatDayWithWeekday, type Day } from '../values/dates';
import { formatMoney } from '../values/format';
import { joinPresent } from '../values/text';

type Money = (paise: number) => string;

const ENTRY_LABELS = { payment: 'Received at shop', return: 'Returned' } as const;

function lineBlocks({ lines }: Bill, booking: Booking, money: Money): Block[] {
  const someGiven = givenSummary(booking) !== undefined;
  return lines.map(({ name, garment, quantity, price, amount }, position) => {
    // A bill lists the items first, in their own order.
    const given = someGiven && booking.items[position]?.given;
    return {
      continues: position > 0,
      lines: [
        {
          kind: 'amount',
          label: joinPresent([garment, name]),
          detail: joinPresent([`${quantity} × ${money(price)}`, given ? `${given} given` : false]),
          value: money(amount),
        },
      ],
    };
  });
}

/** A block each, since a booking can have more payments than a page holds. */
function entryBlocks(booking: Booking, money: Money): Block[] {
  return entriesOf(booking).map(({ kind, amount, method, at }, position) => ({
    continues: position > 0,
    lines: [
      {
        kind: 'amount',
        label: ENTRY_LABELS[kind],
        detail: joinPresent([formatDay(dayOfInstant(at)), method]),
        value: money(amount),
      },
    ],
  }));
}

function totalsBlock(bill: Bill, today: Day, money: Money): Block {
  const { kind, amount } = bill.standing;
  return {
    lines: [
      ...figureRows(bill).map((row): Line => ({
        kind: 'amount',
        label: row.label,
        value: money(row.amount),
      })),
      { kind: 'amount', label: STANDING_LABELS[kind], value: money(amount), strong: true },
      ...words(`As on ${formatDay(today)}`),
    ],
  };
}

/** The customer's copy. It leaves out every note, the measurements and the tailor. */
export function slipFor(shop: Shop, booking: Booking, today: Day): Paper {
  const { settings } = shop;
  const { number, status, trialDate } = booking;
  const money: Money = (paise) => formatMoney(paise, settings.currencySymbol);
  const customer = requireRecord(shop, 'customers', booking.customerId);
  const bill = billOf(shop, booking);
  return {
    name: 'Slip',
    fileName: `booking-${number}-slip`,
    head: letterhead(settings, 'Booking slip'),
    phone: customer.phone,
    sizes: SLIP_SIZES,
    blocks: withoutEmptyBlocks([
      {
        heading: bookingHeading(booking),
        lines: [
          ...fact('Customer', customer.name),
          ...fact('Booked', formatDay(bookedDayOf(booking))),
          ...fact('Trial', trialDate && formatDayWithWeekday(trialDate)),
          ...fact('Due', dueInFull(booking)),
          ...fact('Pieces', givenSummary(booking)),
          ...fact('Status', isActive(status) ? undefined : STATUS_LABELS[status]),
        ],
      },
      ...lineBlocks(bill, booking, money),
      totalsBlock(bill, today, money),
      ...entryBlocks(booking, money),
      { lines: words(settings.slipFooter) },
    ]),
  };
}
