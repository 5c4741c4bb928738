import { z } from 'zod';

import { settingsSchema, type Settings } from '../schema/records';
import { typedMeasure, typedOptional } from '../schema/typed';
import type { Change } from '../shop/shop';
import { formatMeasure } from '../values/format';

export const settingsFormSchema = z.object({
  shopName: typedOptional(settingsSchema.shape.shopName),
  currencySymbol: settingsSchema.shape.currencySymbol,
  defaultReorderLevel: typedMeasure(
    'Default reorder level',
    settingsSchema.shape.defaultReorderLevel,
  ),
});

export type SettingsValues = z.input<typeof settingsFormSchema>;

export function settingsValues({
  shopName,
  currencySymbol,
  defaultReorderLevel,
}: Settings): SettingsValues {
  return { shopName, currencySymbol, defaultReorderLevel: formatMeasure(defaultReorderLevel) };
}

export function saveSettings(input: z.output<typeof settingsFormSchema>): Change {
  return (shop) => ({ settings: { ...shop.settings, ...input } });
}

/** Phone keyboards add a space after a word, so outer spaces do not count. */
export function confirmsErase(typed: string): boolean {
  return typed.trim() === 'ERASE';
}
