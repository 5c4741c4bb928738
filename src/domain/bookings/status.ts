import type { Booking, Status } from '../schema/records';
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

/** A step forward or a cancel. Any other pair of neighbours in a history is an undo. */
function isMove(from: Status, to: Status): boolean {
  return to === NEXT[from] || (to === 'Cancelled' && isActive(from));
}

/** The status that Undo would bring back, if Undo is on offer. */
export function undoTarget({ status, statusHistory }: Booking): Status | undefined {
  const previous = statusHistory.at(-2)?.status;
  return previous && isMove(previous, status) ? previous : undefined;
}

export interface TimelineStep {
  status: Status;
  stage: 'done' | 'current' | 'future';
  at?: string;
  byUndo?: boolean;
}

/** Every change so far, then the steps still to come. */
export function timelineOf({ status, statusHistory }: Booking): TimelineStep[] {
  const steps = statusHistory.map((entry, position): TimelineStep => {
    const previous = statusHistory[position - 1];
    return {
      ...entry,
      stage: position === statusHistory.length - 1 ? 'current' : 'done',
      byUndo: previous !== undefined && !isMove(previous.status, entry.status),
    };
  });
  for (let ahead = NEXT[status]; ahead; ahead = NEXT[ahead]) {
    steps.push({ status: ahead, stage: 'future' });
  }
  return steps;
}
