import type { BookingValues } from '@/domain/editor/values';
import { garmentTypeFormSchema, garmentTypeValues, saveGarmentType } from '@/domain/garments/types';
import { bookingsToUpdate, updateToLatest } from '@/domain/measurements/activeBookings';
import {
  fieldsInUse,
  withFieldMoved,
  withFieldRetired,
  withNewField,
} from '@/domain/measurements/fields';
import { withTyping } from '@/domain/measurements/itemTyping';
import { saveSet } from '@/domain/measurements/saveSet';
import type { Typed } from '@/domain/measurements/sheet';
import { findRecord } from '@/domain/shop/lookup';
import type { Shop } from '@/domain/shop/shop';
import { daysAfter } from '@/domain/values/dates';

import type { Random } from './random';
import { any, onAny, word, type Maker } from './randomTyping';
import { TODAY } from './smallShop';

const FIGURES = ['', '40', '15 1/2', '15⅜', '39,7', '१५.५'];

export const anyWearer = (random: Random) => random.pick(['', '', 'Rohan', ' दिया ']);

function anyFigures(shop: Shop, garmentTypeId: string, random: Random): Typed {
  const fields = fieldsInUse(findRecord(shop, 'garmentTypes', garmentTypeId)?.measurementFields);
  return Object.fromEntries(fields.map(({ key }) => [key, random.pick(FIGURES)]));
}

/** The booking form after a visit to the sheet of one of its items. */
export function withAnyFigures(form: BookingValues, shop: Shop, random: Random): BookingValues {
  const line = random.pick(form.items);
  const typed = anyFigures(shop, line.garmentTypeId, random);
  return { ...form, sheets: withTyping(line, form, shop, typed) };
}

function sheetValues(shop: Shop, garmentTypeId: string, random: Random) {
  return {
    wearer: anyWearer(random),
    takenOn: daysAfter(TODAY, -random.below(2)),
    typed: anyFigures(shop, garmentTypeId, random),
  };
}

export const MEASURING_ACTIONS: Record<string, Maker> = {
  measure: onAny(
    (shop) => shop.bookings,
    ({ customerId, items }, random, shop) => {
      const { garmentTypeId } = random.pick(items);
      const inHand = { id: random.uuid(), customerId, garmentTypeId };
      return saveSet(inHand, sheetValues(shop, garmentTypeId, random));
    },
  ),
  correctSet: onAny(
    (shop) => shop.measurementSets,
    (set, random, shop) => saveSet(set, sheetValues(shop, set.garmentTypeId, random)),
  ),
  updateBookings: onAny(
    (shop) => shop.measurementSets.filter((set) => bookingsToUpdate(shop, set).length > 0),
    (set, _random, shop) =>
      updateToLatest(
        set,
        bookingsToUpdate(shop, set).map(({ id }) => id),
      ),
  ),
  changeFields: onAny(
    (shop) => shop.garmentTypes,
    (type, random) => {
      const values = garmentTypeValues(type.id, type);
      const saved = values.measurementFields;
      const key = any(fieldsInUse(saved), random)?.key ?? 0;
      const label = `${word(random)} ${saved.length}`;
      const measurementFields = random.pick([
        withNewField(saved).map((field) => ({ ...field, label: field.label || label })),
        saved.map((field) => (field.key === key ? { ...field, label } : field)),
        withFieldMoved(saved, key, 1),
        withFieldRetired(saved, key, saved),
      ]);
      const typed = { ...values, measurementFields, sleeveless: random.chance(0.5) };
      const { data } = garmentTypeFormSchema.safeParse(typed);
      return data && saveGarmentType(data);
    },
  ),
};
