import { describeTaking, UNIT_NAMES } from './format';
import {
  forNewWork,
  haveSameFigures,
  isSameSubject,
  latestSet,
  wearerMeant,
  type Subject,
} from './sets';
import { layOutSheet, readSheet, shopUnit, type Sheet, type SheetReading } from './sheet';
import {
  customerOn,
  sharedSheet,
  sheetsFitting,
  type MeasuredForm,
  type MeasuredLine,
  type TypedSheet,
} from './typedSheets';
import type { Booking, BookingItem, TakenFigures } from '../schema/records';
import { findRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';

/** Where one line of the booking form gets its figures. Nothing is copied until the save. */
export interface ItemFigures {
  subject: Subject;
  before: SavedLine | undefined;
  /** The saved item, if it was saved for this same person and garment. */
  saved: BookingItem | undefined;
  /** The person's latest set, as new work takes it. */
  latest: TakenFigures | undefined;
  /** What was typed for this line, or for another that it shares with. */
  typedSheet: TypedSheet | undefined;
  sheet: Sheet;
  reading: SheetReading;
  /** Figures taken earlier, when the line holds them just as they are. */
  kept: TakenFigures | undefined;
}

export function subjectOf(
  { customerId }: Booking,
  { garmentTypeId, wearer }: BookingItem,
): Subject {
  return { customerId, garmentTypeId, wearer };
}

interface SavedLine {
  booking: Booking;
  item: BookingItem;
}

/** A line as it was saved, whoever it was then for. */
function savedLine(line: MeasuredLine, form: MeasuredForm, shop: Shop): SavedLine | undefined {
  const booking = form.isEdit ? findRecord(shop, 'bookings', form.id) : undefined;
  const item = booking?.items.find(({ id }) => id === line.id);
  return booking && item && { booking, item };
}

export function figuresOfLine(line: MeasuredLine, form: MeasuredForm, shop: Shop): ItemFigures {
  const { garmentTypeId, wearer } = line;
  const customer = customerOn(form, shop);
  const before = savedLine(line, form, shop);
  const savedFor = (whom: Subject): BookingItem | undefined =>
    before && isSameSubject(subjectOf(before.booking, before.item), whom) ? before.item : undefined;

  // A saved item keeps its wearer, even if the customer has since been given the same name.
  const named = { customerId: customer.id, garmentTypeId, wearer };
  const subject = savedFor(named)
    ? named
    : { ...named, wearer: wearerMeant(shop, customer, wearer) };
  const saved = savedFor(subject);
  const type = findRecord(shop, 'garmentTypes', garmentTypeId);
  const latest = forNewWork(latestSet(shop, subject), type);

  const fitting = sheetsFitting(line, form, shop);
  const typedSheet =
    fitting.findLast(({ itemId }) => itemId === line.id) ??
    (saved ? undefined : sharedSheet(line, form, fitting, latest !== undefined));

  const start = saved ? saved.measurements : latest;
  const unit = typedSheet?.unit ?? before?.item.measurements?.unit ?? shopUnit(shop);
  const sheet = layOutSheet(type, { unit, start, last: start ?? latest, typed: typedSheet?.typed });
  const reading = readSheet(sheet);

  // On a new item, typing the same figures again is a new measuring. On a saved one it is no change.
  const asTyped = { takenOn: '', unit, figures: reading.figures };
  const unchanged = saved && [start, latest].find((taken) => haveSameFigures(taken, asTyped));
  return {
    subject,
    before,
    saved,
    latest,
    typedSheet,
    sheet,
    reading,
    kept: typedSheet ? unchanged : start,
  };
}

/** Why this line's figures cannot be saved. */
export function figuresProblem(
  line: MeasuredLine,
  form: MeasuredForm,
  shop: Shop,
): string | undefined {
  if (form.sheets.length === 0) return undefined;
  const { kept, reading } = figuresOfLine(line, form, shop);
  return kept ? undefined : reading.unreadable;
}

/** The figures that a line would be saved with, under a few words on where they come from. */
export function figuresShown({
  kept,
  sheet,
  reading,
}: ItemFigures): (Omit<TakenFigures, 'takenOn'> & { source: string }) | undefined {
  if (kept) return { ...kept, source: describeTaking(kept) };
  if (reading.figures.length === 0) return undefined;
  const { unit } = sheet;
  return { unit, figures: reading.figures, source: `New figures, in ${UNIT_NAMES[unit]}` };
}
