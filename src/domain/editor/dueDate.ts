import { bookedDayOf } from '../bookings/bookedOn';
import { bookingSchema, type Booking } from '../schema/records';
import {
  dayOfInstant,
  daysAfter,
  formatDay,
  formatDayWithWeekday,
  type Day,
} from '../values/dates';

/** The form's days as typed, with what they are judged against. */
export interface Dates {
  dueDate: string;
  bookedOn: string;
  today: Day;
  saved: Booking | undefined;
}

const YEAR = 366;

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
function isReadable(day: string): boolean {
  return bookingSchema.shape.dueDate.safeParse(day).success;
}

export function dueDateInWords(dueDate: string): string {
  return isReadable(dueDate) ? `Due ${formatDayWithWeekday(dueDate)}` : 'No due date yet';
}

/** The day of booking that the form would save. */
function typedBookedDay({ bookedOn, today, saved }: Omit<Dates, 'dueDate'>): Day {
  if (isReadable(bookedOn)) return bookedOn;
  return saved ? dayOfInstant(saved.createdAt) : today;
}

/** The earlier day on which a new booking, and its advance, will be entered. */
export function backDatedTo({ bookedOn, today, saved }: Dates): Day | undefined {
  return !saved && isReadable(bookedOn) && bookedOn < today ? bookedOn : undefined;
}

export function dueDateProblem(dates: Dates): string | undefined {
  const { dueDate, bookedOn, today, saved } = dates;
  const booked = typedBookedDay(dates);
  if (!isReadable(dueDate) || dueDate >= booked) return undefined;
  if (saved?.dueDate === dueDate && booked <= bookedDayOf(saved)) return undefined;
  if (!saved && bookedOn === '') return 'Due date cannot be before today';
  return booked > today
    ? `This booking is dated ${formatDay(booked)}, which is after today. Correct Booked on, below`
    : `Due date cannot be before the booking was made, on ${formatDay(booked)}`;
}

export function bookedOnProblem({ bookedOn, today, saved }: Dates): string | undefined {
  return isReadable(bookedOn) && bookedOn > today && bookedOn !== saved?.bookedOn
    ? 'Booked on cannot be later than today'
    : undefined;
}

// Each warning is worth a look, but no reason to refuse the booking.

export function dueDateWarning(dates: Dates): string | undefined {
  const { dueDate, bookedOn, today, saved } = dates;
  if (!isReadable(dueDate)) return undefined;
  if (dueDateProblem(dates)) {
    return !saved && bookedOn === ''
      ? 'For an order taken earlier, set Booked on under From the old book.'
      : undefined;
  }
  if (dueDate < today) return 'This due date has passed. You can still save.';
  return dueDate > daysAfter(today, YEAR)
    ? 'This due date is more than a year away. You can still save.'
    : undefined;
}

export function trialDateWarning(trialDate: string, dates: Dates): string | undefined {
  const { dueDate, today, saved } = dates;
  if (!isReadable(trialDate)) return undefined;
  if (isReadable(dueDate) && trialDate > dueDate) {
    return 'The trial is after the due date. You can still save.';
  }
  return trialDate < today && trialDate !== saved?.trialDate
    ? 'This trial date has passed. You can still save.'
    : undefined;
}

export function bookedOnWarning(dates: Dates): string | undefined {
  const { bookedOn, today, saved } = dates;
  const booked = typedBookedDay(dates);
  if (bookedOn === '' && booked > today) {
    return `This booking is dated ${formatDay(booked)}. Give the day that it was really booked.`;
  }
  return isReadable(bookedOn) && bookedOn !== saved?.bookedOn && booked < daysAfter(today, -YEAR)
    ? 'That is more than a year ago. You can still save.'
    : undefined;
}
