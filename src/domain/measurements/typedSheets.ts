import { z } from 'zod';

import { isSameWearer, wearerMeant } from './sets';
import { customersSharingPhone } from '../customers/search';
import { mayBeSameName } from '../customers/similar';
import { LENGTH_UNITS } from '../schema/records';
import { findRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';

/**
 * What was typed for one item of the booking form, stamped with the person and garment it was typed
 * for. It counts only while the item is for them, so no change in the form can pass it to another.
 */
export const typedSheetSchema = z.object({
  itemId: z.string(),
  /** The items above it when it was typed, which do not share its figures. */
  itemsAbove: z.array(z.string()),
  /** Blank if no saved customer had been chosen. `newCustomer` is then what had been typed. */
  customerId: z.string(),
  newCustomer: z.object({ name: z.string(), phone: z.string() }),
  garmentTypeId: z.string(),
  wearer: z.string(),
  unit: z.literal(LENGTH_UNITS),
  typed: z.record(z.string(), z.string()),
  /** The item's saved figures had been put under the wrong name, and these are they. */
  moved: z.boolean().optional(),
});

export type TypedSheet = z.infer<typeof typedSheetSchema>;

export interface MeasuredLine {
  id: string;
  garmentTypeId: string;
  wearer?: string;
}

/** The part of the booking form that decides each item's figures. */
export interface MeasuredForm {
  id: string;
  isEdit: boolean;
  customerId: string;
  newCustomerId: string;
  newCustomer: TypedSheet['newCustomer'];
  items: MeasuredLine[];
  sheets: TypedSheet[];
}

/** A copy, since the form changes its items in place. */
export function measuredPart(form: MeasuredForm): MeasuredForm {
  const { id, isEdit, customerId, newCustomerId, newCustomer, items, sheets } = form;
  return {
    id,
    isEdit,
    customerId,
    newCustomerId,
    newCustomer,
    items: items.map(({ id, garmentTypeId, wearer }) => ({ id, garmentTypeId, wearer })),
    sheets,
  };
}

/** The chosen customer, or the new one as typed so far. */
export function customerOn(form: MeasuredForm, shop: Shop): { id: string; name: string } {
  const chosen = findRecord(shop, 'customers', form.customerId);
  return chosen ?? { id: form.newCustomerId, name: form.newCustomer.name };
}

/**
 * Someone who was measured as a new customer may turn out to be in the book already. The name must
 * agree even where the phone does, since a family shares its phone.
 */
function isForCustomer(sheet: TypedSheet, form: MeasuredForm, shop: Shop): boolean {
  const chosen = findRecord(shop, 'customers', form.customerId);
  if (sheet.customerId !== '') return sheet.customerId === chosen?.id;
  const { name, phone } = sheet.newCustomer;
  if (!mayBeSameName(name, customerOn(form, shop).name)) return false;
  return (
    !chosen || phone.trim() === '' || customersSharingPhone(shop, '', [phone]).includes(chosen)
  );
}

/** The sheets typed for this line's person and garment, on any item. */
export function sheetsFitting(line: MeasuredLine, form: MeasuredForm, shop: Shop): TypedSheet[] {
  const customer = customerOn(form, shop);
  const wearer = wearerMeant(shop, customer, line.wearer);
  return form.sheets.filter(
    (sheet) =>
      sheet.garmentTypeId === line.garmentTypeId &&
      isSameWearer(wearerMeant(shop, customer, sheet.wearer), wearer) &&
      isForCustomer(sheet, form, shop),
  );
}

/**
 * The sheet that a line without its own shares: that of the nearest item above, or of an item since
 * replaced. An item below, such as the same shirt with short sleeves, is only a last resort.
 */
export function sharedSheet(
  line: MeasuredLine,
  form: MeasuredForm,
  fitting: TypedSheet[],
  hasSavedSet: boolean,
): TypedSheet | undefined {
  const ids = form.items.map(({ id }) => id);
  const nearestAbove = ids
    .slice(0, ids.indexOf(line.id))
    .flatMap((id) => fitting.filter(({ itemId }) => itemId === id))
    .at(-1);
  return (
    nearestAbove ??
    fitting.findLast(
      ({ itemId, itemsAbove }) => !ids.includes(itemId) && !itemsAbove.includes(line.id),
    ) ??
    (hasSavedSet ? undefined : fitting[0])
  );
}
