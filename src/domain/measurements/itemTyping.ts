import { figuresOfLine } from './itemFigures';
import { wearerMeant, wearersOf } from './sets';
import { blanksFor, type Typed } from './sheet';
import {
  customerOn,
  sheetsFitting,
  type MeasuredForm,
  type MeasuredLine,
  type TypedSheet,
} from './typedSheets';
import { findRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';

export type SheetContents = Pick<TypedSheet, 'unit' | 'typed' | 'moved'>;

/** The form's sheets, with this as the line's own. */
export function withSheet(
  line: MeasuredLine,
  form: MeasuredForm,
  shop: Shop,
  { unit, typed, moved }: SheetContents,
): TypedSheet[] {
  const ids = form.items.map(({ id }) => id);
  const fitting = sheetsFitting(line, form, shop);
  const { name, phone } = form.newCustomer;
  return [
    ...form.sheets.filter((sheet) => sheet.itemId !== line.id || !fitting.includes(sheet)),
    {
      itemId: line.id,
      itemsAbove: ids.slice(0, ids.indexOf(line.id)),
      customerId: findRecord(shop, 'customers', form.customerId)?.id ?? '',
      newCustomer: { name, phone },
      garmentTypeId: line.garmentTypeId,
      wearer: line.wearer ?? '',
      unit,
      typed,
      moved,
    },
  ];
}

/** The form's sheets after a visit to one line's sheet, given the form as it was before the visit. */
export function withTyping(
  line: MeasuredLine,
  form: MeasuredForm,
  shop: Shop,
  typed: Typed,
): TypedSheet[] {
  if (Object.keys(typed).length === 0) return form.sheets;
  const { typedSheet, sheet } = figuresOfLine(line, form, shop);
  return withSheet(line, form, shop, {
    unit: sheet.unit,
    typed: { ...typedSheet?.typed, ...typed },
    moved: typedSheet?.moved,
  });
}

/** The form's sheets once a line is to have no figures, as for a small alteration. */
export function withoutFigures(line: MeasuredLine, form: MeasuredForm, shop: Shop): TypedSheet[] {
  return withTyping(line, form, shop, blanksFor(figuresOfLine(line, form, shop).sheet));
}

/** The customer's family, and anyone named on this booking. */
export function wearersOnOffer(form: MeasuredForm, shop: Shop): string[] {
  const customer = customerOn(form, shop);
  const named = form.items.map(({ wearer }) => wearerMeant(shop, customer, wearer) ?? '');
  return wearersOf(shop, customer.id, named);
}
