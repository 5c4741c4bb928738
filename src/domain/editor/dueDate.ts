import { bookingSchema, type Booking } from '../schema/records';
import {
  dayOfInstant,
  daysAfter,
  formatDay,
  formatDayWithWeekday,
  type Day,
} from '../values/dates';

export function usualDueDate(today: Day): Day {
  return daysAfter(today, 7);
}

export function dueDateChoices(today: Day): { label: string; day: Day }[] {
  return [
    { label: 'Today', day: today },
    { label: 'Tomorrow', day: daysAfter(today, 1) },
    { label: 'In 3 days', day: daysAfter(today, 3) },
    { label: 'In a week', day: usualDueDate(today) },
    { label: 'In 2 weeks', day: daysAfter(today, 14) },
  ];
}

/** A browser's date field passes through days such as year 2 while one is being typed. */
function isReadable(dueDate: string): boolean {
  return bookingSchema.shape.dueDate.safeParse(dueDate).success;
}

export function dueDateInWords(dueDate: string): string {
  return isReadable(dueDate) ? `Due ${formatDayWithWeekday(dueDate)}` : 'No due date yet';
}

export function dueDateProblem(
  dueDate: Day,
  today: Day,
  saved: Booking | undefined,
): string | undefined {
  if (!isReadable(dueDate)) return undefined;
  if (!saved) return dueDate < today ? 'Due date cannot be before today' : undefined;
  const created = dayOfInstant(saved.createdAt);
  return dueDate < created && dueDate !== saved.dueDate
    ? `Due date cannot be before the booking was made, on ${formatDay(created)}`
    : undefined;
}

/** Worth a look, but no reason to refuse the booking. */
export function dueDateWarning(
  dueDate: Day,
  today: Day,
  saved: Booking | undefined,
): string | undefined {
  return isReadable(dueDate) && dueDate < today && !dueDateProblem(dueDate, today, saved)
    ? 'This due date has passed. You can still save.'
    : undefined;
}

export function trialDateWarning(trialDate: Day, dueDate: Day): string | undefined {
  return dueDate !== '' && trialDate > dueDate
    ? 'The trial is after the due date. You can still save.'
    : undefined;
}
