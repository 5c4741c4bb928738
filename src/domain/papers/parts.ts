import type { Paper } from './paper';
import type { Booking, Settings } from '../schema/records';
import { formatDayWithWeekday, formatTime } from '../values/dates';
import { joinPresent } from '../values/text';

// What several papers say in the same words.

export function letterhead(
  { shopName, shopAddress, shopPhone }: Settings,
  otherwise: string,
): Paper['head'] {
  return {
    title: shopName || otherwise,
    lines: [shopAddress, shopPhone].filter((line) => line !== undefined),
  };
}

export function bookingHeading({ number, oldBillNumber }: Booking): string {
  return joinPresent([`Booking ${number}`, oldBillNumber && `Old bill ${oldBillNumber}`]);
}

export function dueInFull({ dueDate, dueTime }: Booking): string {
  return joinPresent([formatDayWithWeekday(dueDate), dueTime && formatTime(dueTime)], ', ');
}
