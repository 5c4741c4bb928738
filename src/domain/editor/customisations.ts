import type { ItemValues } from './values';
import { withNoun } from '../garments/madeStyle';
import type { GarmentType } from '../schema/records';
import { formatMeasure } from '../values/format';
import { joinPresent } from '../values/text';
import { readMeasure } from '../values/typedNumber';

function metres(typed: string): string {
  const reading = readMeasure(typed);
  return 'value' in reading ? `${formatMeasure(reading.value)} m` : typed.trim();
}

const SUMMARIES: { [Field in keyof ItemValues]?: (item: ItemValues) => string | false } = {
  collar: ({ collar }) => withNoun(collar, 'collar'),
  cuff: ({ cuff }) => withNoun(cuff, 'cuff'),
  buttonFitting: ({ buttonFitting }) => buttonFitting && 'Button fitting',
  sizeAdjustment: ({ sizeAdjustment }) => sizeAdjustment.trim(),
  sleeveAlteration: ({ sleeveAlteration }) => sleeveAlteration.trim(),
  fabricMetres: ({ fabricMetres }) => metres(fabricMetres),
  tailor: ({ tailor }) => tailor.trim() && `Tailor: ${tailor.trim()}`,
  itemNotes: ({ itemNotes }) => itemNotes.trim(),
};

/** Whether this field of an item folds away behind `customisationSummary`. */
export function isCustomisation(field: string): boolean {
  return field in SUMMARIES;
}

export function customisationSummary(item: ItemValues): string {
  return joinPresent(Object.values(SUMMARIES).map((summary) => summary(item)));
}

/** A sleeveless garment is not asked for these, but one that holds something always shows. */
export function asksFor(
  field: 'collar' | 'cuff' | 'sleeveAlteration',
  item: ItemValues,
  garment: GarmentType | undefined,
): boolean {
  return !garment?.sleeveless || item[field] !== '';
}
