import { z } from 'zod';

import { estimateOf } from './estimate';
import { rebased } from './rebase';
import { areSameValues, bookingValuesSchema, savedValues } from './values';
import { findRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';
import { countOf, formatMoney } from '../values/format';
import { joinPresent } from '../values/text';

/** An editor's unsaved contents. It goes by the id of its booking. */
export const draftSchema = z.object({
  values: bookingValuesSchema,
  /** For an edit, the form before the user touched it. */
  opened: bookingValuesSchema.optional(),
});

export type Draft = z.infer<typeof draftSchema>;

/** Whether a draft was saved just before the app was killed, or has lost its booking. */
export function isSpent({ values, opened }: Draft, shop: Shop, isWhole: boolean): boolean {
  const saved = findRecord(shop, 'bookings', values.id);
  if (!opened) return saved !== undefined;
  if (!saved) return isWhole;
  return (
    saved.payments.some(({ id }) => id === values.paymentId) ||
    areSameValues(rebased(values, opened, saved), savedValues(saved, values))
  );
}

/** What tells one draft from the others. A closed booking's number waits for history to load. */
export function describeDraft({ values }: Draft, shop: Shop): { title: string; detail: string } {
  const typedName = values.addingCustomer ? values.newCustomer.name.trim() : '';
  const title =
    findRecord(shop, 'customers', values.customerId)?.name ??
    (typedName || values.customerQuery.trim() || 'No customer yet');
  if (values.isEdit) {
    const number = findRecord(shop, 'bookings', values.id)?.number;
    return { title, detail: number ? `Changes to booking ${number}` : 'Changes to a booking' };
  }
  const garments = values.items.map(
    ({ garmentTypeId }) => findRecord(shop, 'garmentTypes', garmentTypeId)?.name,
  );
  const total = formatMoney(estimateOf(values, shop).total, shop.settings.currencySymbol);
  return {
    title,
    detail: joinPresent([countOf(values.items.length, 'item'), total, ...new Set(garments)]),
  };
}

const USES = {
  customers: ({ values }, id) => values.customerId === id,
  garmentTypes: ({ values }, id) => values.items.some((item) => item.garmentTypeId === id),
  stitchingPackages: ({ values }, id) => values.items.some((item) => item.packageId === id),
  extraServices: ({ values }, id) => values.services.some((line) => line.serviceId === id),
} satisfies Record<string, (draft: Draft, id: string) => boolean>;

export type DraftedCollection = keyof typeof USES;

const WARNINGS: Record<DraftedCollection, string> = {
  customers: 'An unsaved draft is for this customer, and will need another.',
  garmentTypes: 'An unsaved draft uses this garment type, and will need another.',
  stitchingPackages: 'An unsaved draft uses this package, and will need another.',
  extraServices: 'An unsaved draft uses this service, and will lose it.',
};

/** What to say before a record is deleted, if a draft uses it. */
export function draftWarning(
  drafts: readonly Draft[],
  collection: DraftedCollection,
  id: string,
): string | undefined {
  return drafts.some((draft) => USES[collection](draft, id)) ? WARNINGS[collection] : undefined;
}
