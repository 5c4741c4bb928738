import type { Booking, Status, StatusChange } from '../schema/records';
import type { Day } from '../values/dates';

export const STATUS_LABELS: Record<Status, string> = {
  Booked: 'Booked',
  InProgress: 'In progress',
  Ready: 'Ready',
  Collected: 'Collected',
  Cancelled: 'Cancelled',
};

const NEXT: Partial<Record<Status, Status>> = {
  Booked: 'InProgress',
  InProgress: 'Ready',
  Ready: 'Collected',
};

export function nextStatus(status: Status): Status | undefined {
  return NEXT[status];
}

export function isActive(status: Status): boolean {
  return status !== 'Collected' && status !== 'Cancelled';
}

export function isOverdue({ status, dueDate }: Booking, today: Day): boolean {
  return isActive(status) && dueDate < today;
}

export function isDueToday({ status, dueDate }: Booking, today: Day): boolean {
  return isActive(status) && dueDate === today;
}

/** The stages that are still to come, in order. */
export function stagesAhead(status: Status): Status[] {
  const next = NEXT[status];
  return next ? [next, ...stagesAhead(next)] : [];
}

export interface TimelineStep extends Partial<StatusChange> {
  status: Status;
  stage: 'done' | 'current' | 'future';
  /** On the first step of an order from the old book, which was taken before it was entered. */
  bookedOn?: Day;
}

/** Every change so far, then the steps still to come. */
export function timelineOf({ status, statusHistory, bookedOn }: Booking): TimelineStep[] {
  return [
    ...statusHistory.map((change, position): TimelineStep => ({
      ...change,
      bookedOn: position === 0 ? bookedOn : undefined,
      stage: position === statusHistory.length - 1 ? 'current' : 'done',
    })),
    ...stagesAhead(status).map((ahead): TimelineStep => ({ status: ahead, stage: 'future' })),
  ];
}
