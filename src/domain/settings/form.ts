import { z } from 'zod';

import { LENGTH_UNITS, settingsSchema, type Settings } from '../schema/records';
import { typedMeasure, typedOptional } from '../schema/typed';
import type { Change } from '../shop/shop';
import { formatMeasure } from '../values/format';
import { plainDigits } from '../values/text';

const { shape } = settingsSchema;

export const settingsFormSchema = z.object({
  shopName: typedOptional(shape.shopName),
  shopPhone: typedOptional(shape.shopPhone),
  shopAddress: typedOptional(shape.shopAddress),
  slipFooter: typedOptional(shape.slipFooter),
  // A rule of the form alone, since a shop that was saved with such a symbol must still open.
  currencySymbol: shape.currencySymbol.refine(
    (symbol) => !/\d/.test(plainDigits(symbol)),
    'Currency symbol cannot hold a digit, since it would look like part of every amount',
  ),
  lengthUnit: z.literal(LENGTH_UNITS),
  defaultReorderLevel: typedMeasure('Default reorder level', shape.defaultReorderLevel),
});

export type SettingsValues = z.input<typeof settingsFormSchema>;

export function settingsValues(settings: Settings): SettingsValues {
  return {
    shopName: settings.shopName,
    shopPhone: settings.shopPhone ?? '',
    shopAddress: settings.shopAddress ?? '',
    slipFooter: settings.slipFooter ?? '',
    currencySymbol: settings.currencySymbol,
    lengthUnit: settings.lengthUnit ?? 'in',
    defaultReorderLevel: formatMeasure(settings.defaultReorderLevel),
  };
}

export function saveSettings(edited: Partial<z.output<typeof settingsFormSchema>>): Change {
  return (shop) => ({ settings: { ...shop.settings, ...edited } });
}

/** Phone keyboards add a space after a word, so outer spaces do not count. */
export function confirmsErase(typed: string): boolean {
  return typed.trim() === 'ERASE';
}
