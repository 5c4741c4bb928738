// A shop's money kept a second way, as a clerk would: it shares no code with the app. Each function
// gives the order as it would be afterwards, and `isSound` says whether the app should allow that.

export interface Line {
  id: string;
  quantity: number;
  price: number;
  agreed: boolean;
  given: number;
}

export interface Entry {
  id: string;
  /** Below 0 for money returned. */
  amount: number;
  method: string;
  day: string;
}

interface Move {
  from: string;
  entries: string[];
  discountBefore?: number;
  pieces?: Record<string, number>;
}

export interface Order {
  id: string;
  customerId: string;
  status: string;
  lines: Line[];
  services: number;
  discount: number;
  entries: Entry[];
  move?: Move;
}

export const STAGES = ['Booked', 'InProgress', 'Ready', 'Collected'];

export const sum = (amounts: number[]) => amounts.reduce((all, amount) => all + amount, 0);
export const isOpen = ({ status }: Order) => STAGES.slice(0, 3).includes(status);
export const held = ({ entries }: Order) => sum(entries.map(({ amount }) => amount));
export const total = ({ lines, services }: Order) =>
  services + sum(lines.map(({ quantity, price }) => quantity * price));

/** Below 0 where too much was paid. */
export const owed = (order: Order) =>
  order.status === 'Cancelled' ? 0 : total(order) - order.discount - held(order);

export function isSound(order: Order): boolean {
  return (
    order.discount <= total(order) &&
    held(order) >= 0 &&
    order.lines.every(({ quantity, given }) => given <= quantity)
  );
}

export function figures(order: Order) {
  const amounts = order.entries.map(({ amount }) => amount);
  const due = owed(order);
  const open = due < 0 ? { kind: 'excess', amount: -due } : { kind: 'balance', amount: due };
  const isKept = order.status === 'Cancelled' && held(order) > 0;
  return {
    total: total(order),
    discount: order.discount,
    paid: sum(amounts.filter((amount) => amount > 0)),
    returned: sum(amounts.filter((amount) => amount < 0).map(Math.abs)),
    standing: isKept ? { kind: 'kept', amount: held(order) } : open,
  };
}

export function entered(order: Order, entry: Entry): Order {
  return { ...order, entries: [...struckOut(order, [entry.id]).entries, entry] };
}

export function struckOut(order: Order, ids: string[]): Order {
  return { ...order, entries: order.entries.filter(({ id }) => !ids.includes(id)) };
}

export function counted(order: Order, pieces: Record<string, number>, sign: 1 | -1): Order {
  const lines = order.lines.map((line) => ({
    ...line,
    given: line.given + sign * (pieces[line.id] ?? 0),
  }));
  return { ...order, lines };
}

export function moved(order: Order, status: string, entries: Entry[] = [], knockedOff = 0): Order {
  return {
    ...entries.reduce(entered, order),
    status,
    discount: order.discount + knockedOff,
    move: {
      from: order.status,
      entries: entries.map(({ id }) => id),
      discountBefore: knockedOff > 0 ? order.discount : undefined,
    },
  };
}

export function partlyGiven(order: Order, pieces: Record<string, number>, entries: Entry[]): Order {
  const after = counted(order, pieces, 1);
  if (after.lines.every(({ quantity, given }) => given === quantity)) {
    return moved(order, 'Collected', entries);
  }
  const paid = moved(after, order.status, entries);
  return { ...paid, move: { ...paid.move!, pieces } };
}

export function undone({ move, ...order }: Order, withMoney: boolean): Order | undefined {
  if (!move) return undefined;
  const back = counted({ ...order, status: move.from }, move.pieces ?? {}, -1);
  if (!withMoney) return back;
  const discount = Math.min(order.discount, move.discountBefore ?? Infinity);
  return { ...struckOut(back, move.entries), discount };
}
