import { formatFigure } from './format';
import { figuresOfLine, type ItemFigures } from './itemFigures';
import { withSheet, type SheetContents } from './itemTyping';
import { forNewWork, haveSameFigures, isSameSubject } from './sets';
import { blanksFor, type Typed } from './sheet';
import type { MeasuredForm, MeasuredLine, TypedSheet } from './typedSheets';
import type { TakenFigures } from '../schema/records';
import { findRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';
import { formatDay } from '../values/dates';
import { fold, isolated } from '../values/text';

/** Figures that a line could hold, but takes only when the user says so. */
export interface FiguresOffer {
  message: string;
  action: string;
  /** Absent where the line only goes back to what it started with. */
  contents?: SheetContents;
  /** The sheet that these figures would leave. */
  from?: TypedSheet;
}

const USE_HERE = 'Use them for this item';

function asTyped({ unit, figures }: TakenFigures): Typed {
  return Object.fromEntries(figures.map(({ key, value }) => [key, formatFigure(value, unit)]));
}

/** Keys mean nothing outside their garment type, so between two types the labels are matched. */
function rekeyed(typed: Typed, fromTypeId: string, line: MeasuredLine, shop: Shop): Typed {
  if (fromTypeId === line.garmentTypeId) return typed;
  const [from = [], to = []] = [fromTypeId, line.garmentTypeId].map(
    (id) => findRecord(shop, 'garmentTypes', id)?.measurementFields,
  );
  return Object.fromEntries(
    to.flatMap(({ key, label }) => {
      const namesake = from.find((field) => fold(field.label) === fold(label));
      const text = namesake && typed[namesake.key];
      return text ? [[key, text]] : [];
    }),
  );
}

function nameOf(shop: Shop, customerId: string, wearer = '', otherwise = ''): string {
  const name = wearer.trim() || findRecord(shop, 'customers', customerId)?.name || otherwise.trim();
  return isolated(name || 'someone else');
}

function garmentName(shop: Shop, id: string): string {
  return findRecord(shop, 'garmentTypes', id)?.name ?? 'other';
}

/** Typed on this line while it was for another person or garment. */
function typedEarlier(
  line: MeasuredLine,
  form: MeasuredForm,
  shop: Shop,
): FiguresOffer | undefined {
  const from = form.sheets.findLast(({ itemId }) => itemId === line.id);
  if (!from) return undefined;
  const { customerId, wearer, newCustomer, garmentTypeId, unit, moved } = from;
  const name = nameOf(shop, customerId, wearer, newCustomer.name);
  return {
    message: `The ${garmentName(shop, garmentTypeId)} figures typed for ${name} are left out.`,
    action: USE_HERE,
    contents: { unit, typed: rekeyed(from.typed, garmentTypeId, line, shop), moved },
    from,
  };
}

/** Saved on this item while it was for another person or garment. */
function savedEarlier(
  line: MeasuredLine,
  { before, sheet }: ItemFigures,
  shop: Shop,
): FiguresOffer | undefined {
  if (!before?.item.measurements) return undefined;
  const { garmentTypeId, wearer, measurements } = before.item;
  const name = nameOf(shop, before.booking.customerId, wearer);
  const moved = garmentTypeId === line.garmentTypeId;
  const typed = rekeyed(asTyped(measurements), garmentTypeId, line, shop);
  return {
    message: `The ${garmentName(shop, garmentTypeId)} figures saved for ${name} are left out.`,
    action: USE_HERE,
    contents: {
      unit: measurements.unit,
      typed: { ...(moved && blanksFor(sheet)), ...typed },
      moved,
    },
  };
}

/** Another item was saved with the same person's same figures, and they are being corrected. */
function correctedBeside(
  { saved, subject, sheet }: ItemFigures,
  form: MeasuredForm,
  shop: Shop,
): FiguresOffer | undefined {
  if (!saved || form.sheets.length === 0) return undefined;
  for (const [position, line] of form.items.entries()) {
    if (!form.sheets.some(({ itemId }) => itemId === line.id)) continue;
    const other = figuresOfLine(line, form, shop);
    const wasAlike =
      other.saved &&
      isSameSubject(other.subject, subject) &&
      haveSameFigures(other.saved.measurements, saved.measurements);
    const now = { takenOn: '', unit: other.sheet.unit, figures: other.reading.figures };
    if (!wasAlike || now.figures.length === 0 || haveSameFigures(now, saved.measurements)) continue;
    return {
      message: `The new figures of item ${position + 1} are not on this item.`,
      action: USE_HERE,
      contents: { unit: now.unit, typed: { ...blanksFor(sheet), ...asTyped(now) } },
    };
  }
  return undefined;
}

function newerSet(
  { saved, latest, subject, sheet }: ItemFigures,
  shop: Shop,
): FiguresOffer | undefined {
  const type = findRecord(shop, 'garmentTypes', subject.garmentTypeId);
  const held = forNewWork(saved?.measurements, type);
  if (!latest || haveSameFigures(held, latest) || latest.takenOn < (held?.takenOn ?? '')) {
    return undefined;
  }
  return {
    message: `The latest set, of ${formatDay(latest.takenOn)}, is not on this item.`,
    action: 'Use the latest set',
    contents: { unit: latest.unit, typed: { ...blanksFor(sheet), ...asTyped(latest) } },
  };
}

/** Every figure was cleared, though the person has some. */
function leftOut({ sheet, reading, typedSheet }: ItemFigures): FiguresOffer | undefined {
  if (!sheet.last || reading.figures.length > 0 || reading.unreadable) return undefined;
  return {
    message: `The figures of ${formatDay(sheet.last.takenOn)} are left out.`,
    action: USE_HERE,
    from: typedSheet,
  };
}

export function offerFor(
  line: MeasuredLine,
  form: MeasuredForm,
  shop: Shop,
): FiguresOffer | undefined {
  const figures = figuresOfLine(line, form, shop);
  if (figures.typedSheet?.itemId === line.id) return leftOut(figures);
  const offer =
    typedEarlier(line, form, shop) ??
    correctedBeside(figures, form, shop) ??
    (figures.saved ? newerSet(figures, shop) : savedEarlier(line, figures, shop));
  return offer && Object.values(offer.contents?.typed ?? {}).some(Boolean) ? offer : undefined;
}

/** The form's sheets once the user has taken the line's offer. */
export function withOfferTaken(line: MeasuredLine, form: MeasuredForm, shop: Shop): TypedSheet[] {
  const offer = offerFor(line, form, shop);
  if (!offer) return form.sheets;
  const sheets = offer.contents ? withSheet(line, form, shop, offer.contents) : form.sheets;
  return sheets.filter((sheet) => sheet !== offer.from);
}

export interface UnusedFigures {
  message: string;
  /** The form's sheets once the user has let these go. */
  sheetsWithout: TypedSheet[];
}

/** Figures that were typed in this form, and that saving it as it stands would lose. */
export function unusedFigures(form: MeasuredForm, shop: Shop): UnusedFigures | undefined {
  const offers = form.items
    .filter((line) => form.sheets.some(({ itemId }) => itemId === line.id))
    .flatMap((line) => offerFor(line, form, shop) ?? [])
    .filter(({ from, contents }) => from && contents);
  if (offers.length === 0) return undefined;
  return {
    message: offers.map(({ message }) => message).join('\n'),
    sheetsWithout: form.sheets.filter(
      ({ itemId }) => !offers.some(({ from }) => from?.itemId === itemId),
    ),
  };
}
