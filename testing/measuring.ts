import type { BookingValues } from '@/domain/editor/values';
import { formatFigure } from '@/domain/measurements/format';
import { withTyping } from '@/domain/measurements/itemTyping';
import { saveSet } from '@/domain/measurements/saveSet';
import type { Subject } from '@/domain/measurements/sets';
import type { Typed } from '@/domain/measurements/sheet';
import type { TakenFigures } from '@/domain/schema/records';

import type { SmallShop } from './smallShop';

/** Text for each field, by its label. */
export type ByLabel = Record<string, string>;

function byKey({ shop }: SmallShop, garmentTypeId: string, figures: ByLabel): Typed {
  const fields = shop.garmentTypes.find(({ id }) => id === garmentTypeId)!.measurementFields!;
  return Object.fromEntries(
    Object.entries(figures).map(([label, text]) => [
      fields.find((field) => field.label === label)!.key,
      text,
    ]),
  );
}

/** Takes a set on the customer's page: Asha's own, for a shirt, unless told otherwise. */
export function measure(small: SmallShop, figures: ByLabel, whose: Partial<Subject> = {}): string {
  const { customerId = small.asha, garmentTypeId = small.shirt, wearer = '' } = whose;
  const id = small.newId();
  const typed = byKey(small, garmentTypeId, figures);
  small.apply(saveSet({ id, customerId, garmentTypeId }, { wearer, takenOn: small.today, typed }));
  return id;
}

/** The booking form after a visit to one item's sheet. */
export function measured(
  small: SmallShop,
  form: BookingValues,
  figures: ByLabel,
  position = 0,
): BookingValues {
  const line = form.items[position]!;
  const typed = byKey(small, line.garmentTypeId, figures);
  return { ...form, sheets: withTyping(line, form, small.shop, typed) };
}

/** "Length 29 · Chest 40 · Neck 15½". */
export function listFigures({ figures, unit }: TakenFigures): string {
  return figures.map(({ label, value }) => `${label} ${formatFigure(value, unit)}`).join(' · ');
}
