import { withoutEmptyBlocks, words, type Block, type Line, type Paper } from './paper';
import { bookingHeading } from './parts';
import { piecesLeft } from '../bookings/pieces';
import { STATUS_LABELS } from '../bookings/status';
import { accountOf, unpaidBookingsOf } from '../money/account';
import { dueOn, STANDING_LABELS, standingOf } from '../money/bill';
import type { Booking, Customer } from '../schema/records';
import { requireRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';
import { formatDay, type Day } from '../values/dates';
import { formatMoney } from '../values/format';
import { joinPresent } from '../values/text';

function amountLine({ settings }: Shop, label: string, paise: number, detail?: string): Line {
  return { kind: 'amount', label, detail, value: formatMoney(paise, settings.currencySymbol) };
}

function messageTo(
  { name, phone }: Customer,
  { settings }: Shop,
  title: Pick<Paper, 'name' | 'fileName'>,
  body: Block[],
): Paper {
  return {
    ...title,
    phone,
    sizes: [],
    blocks: withoutEmptyBlocks([
      { lines: words(joinPresent(['Dear', name], ' ')) },
      ...body,
      { lines: words(settings.shopName, settings.shopPhone) },
    ]),
  };
}

export function readyMessage(shop: Shop, booking: Booking): Paper {
  const { kind, amount } = standingOf(booking);
  const waiting = booking.items
    .filter((item) => piecesLeft(item) > 0)
    .map((item) => {
      const { name } = requireRecord(shop, 'garmentTypes', item.garmentTypeId);
      return joinPresent([name, `× ${piecesLeft(item)}`], ' ');
    });
  const order = words(
    'Your order is ready to collect.',
    joinPresent([bookingHeading(booking), joinPresent(waiting, ', ')], ': '),
  );
  return messageTo(
    requireRecord(shop, 'customers', booking.customerId),
    shop,
    { name: 'Ready to collect', fileName: `booking-${booking.number}-ready` },
    [{ lines: [...order, amountLine(shop, STANDING_LABELS[kind], amount)] }],
  );
}

export function duesReminder(shop: Shop, customer: Customer, today: Day): Paper {
  const { outstanding, excess } = accountOf(shop, customer.id);
  const owing = unpaidBookingsOf(shop, customer.id).map((booking) =>
    amountLine(shop, bookingHeading(booking), dueOn(booking), STATUS_LABELS[booking.status]),
  );
  const opening =
    outstanding > 0
      ? `This is a reminder of what is due at the shop, as on ${formatDay(today)}.`
      : `Nothing is due at the shop, as on ${formatDay(today)}.`;
  return messageTo(customer, shop, { name: 'Reminder', fileName: `reminder-${today}` }, [
    {
      lines: [
        ...words(opening),
        ...owing,
        ...(owing.length > 1 ? [amountLine(shop, 'Total due', outstanding)] : []),
        // Asking for the whole of it would be wrong while the shop holds money of theirs.
        ...(excess > 0 ? [amountLine(shop, 'Advance excess held for you', excess)] : []),
      ],
    },
  ]);
}
