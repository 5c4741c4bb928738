import type { Line, Paper } from './paper';
import { garmentAndCount } from '../bookings/describe';
import { givenSummary } from '../bookings/pieces';
import { activeBookings } from '../bookings/queries';
import { STATUS_LABELS } from '../bookings/status';
import { STANDING_LABELS, standingOf } from '../money/bill';
import type { Booking } from '../schema/records';
import { requireRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';
import { formatDay, formatDayWithWeekday, formatTime, type Day } from '../values/dates';
import { countOf, formatMoney } from '../values/format';
import { joinPresent } from '../values/text';

function orderLine(shop: Shop, booking: Booking): Line {
  const { number, oldBillNumber, dueTime, items, status } = booking;
  const { name, phone } = requireRecord(shop, 'customers', booking.customerId);
  const { kind, amount } = standingOf(booking);
  return {
    kind: 'amount',
    label: joinPresent([`#${number}`, oldBillNumber && `Old bill ${oldBillNumber}`, name, phone]),
    detail: joinPresent([
      joinPresent(
        items.map((item) => garmentAndCount(shop, item)),
        ', ',
      ),
      givenSummary(booking),
      STATUS_LABELS[status],
      dueTime && formatTime(dueTime),
    ]),
    value: `${STANDING_LABELS[kind]} ${formatMoney(amount, shop.settings.currencySymbol)}`,
  };
}

/** Every active booking by due date: enough to run the shop on the day that its phone is lost. */
export function openOrders(shop: Shop, today: Day): Paper {
  const orders = activeBookings(shop.bookings);
  const blocks = orders.map((booking, position) => {
    const startsDay = booking.dueDate !== orders[position - 1]?.dueDate;
    return {
      heading: startsDay ? `Due ${formatDayWithWeekday(booking.dueDate)}` : undefined,
      continues: !startsDay,
      lines: [orderLine(shop, booking)],
    };
  });
  const tally = `${countOf(orders.length, 'booking')}, as on ${formatDay(today)}`;
  return {
    name: 'Open orders',
    fileName: `open-orders-${today}`,
    head: { title: 'Open orders', lines: [joinPresent([shop.settings.shopName, tally])] },
    sizes: ['A4'],
    long: true,
    blocks,
  };
}
