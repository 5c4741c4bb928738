import type { Booking } from '../schema/records';
import { dayOfInstant, type Day } from '../values/dates';

/** The day that the order was taken, which for one from the old book is before it was entered. */
export function bookedDayOf({ bookedOn, createdAt }: Booking): Day {
  return bookedOn ?? dayOfInstant(createdAt);
}
