import type { GarmentType, MeasurementField } from './garments';
import { fold } from '../values/text';

/** A label and, where it is known, the usual range for an adult in inches. */
type Row = [label: string] | [label: string, from: number, to: number];

export interface StandardSet {
  name: string;
  fields: MeasurementField[];
  sleeveless?: true;
}

function numbered(...rows: Row[]): MeasurementField[] {
  return rows.map((row, index) => ({
    key: index + 1,
    label: row[0],
    ...(row.length === 3 && { usual: { from: row[1], to: row[2] } }),
  }));
}

const SHIRT_BODY: Row[] = [
  ['Length', 26, 34],
  ['Chest', 34, 52],
  ['Stomach', 28, 46],
  ['Hip', 34, 52],
  ['Shoulder', 15, 22],
  ['Sleeve'],
];
const SHIRT_NECK: Row = ['Neck', 14, 19];

export const STANDARD_SETS: readonly StandardSet[] = [
  { name: 'Shirt', fields: numbered(...SHIRT_BODY, ['Cuff'], SHIRT_NECK) },
  {
    name: 'Trouser',
    sleeveless: true,
    fields: numbered(
      ['Length', 38, 48],
      ['Waist', 28, 46],
      ['Hip', 34, 52],
      ['Thigh', 20, 32],
      ['Knee', 14, 20],
      ['Bottom', 14, 22],
      ['Rise', 9, 14],
    ),
  },
  { name: 'Kurta', fields: numbered(...SHIRT_BODY, ['Sleeve opening'], SHIRT_NECK) },
  {
    name: 'Blouse',
    fields: numbered(
      ['Length', 12, 18],
      ['Bust', 32, 48],
      ['Upper chest'],
      ['Under bust', 25, 42],
      ['Shoulder', 14, 19],
      ['Armhole', 17, 22],
      ['Sleeve'],
      ['Sleeve round', 11, 17],
      ['Dart point', 8, 13],
      ['Front neck'],
      ['Back neck'],
    ),
  },
  {
    name: 'Kameez',
    fields: numbered(
      ['Length'],
      ['Bust', 32, 48],
      ['Waist', 26, 42],
      ['Hip', 35, 51],
      ['Shoulder', 14, 17],
      ['Sleeve'],
      ['Armhole', 14, 20],
      ['Front neck'],
      ['Back neck'],
    ),
  },
  {
    name: 'Salwar',
    sleeveless: true,
    fields: numbered(['Length', 38, 41], ['Hip'], ['Knee'], ['Bottom']),
  },
  {
    name: 'Coat',
    fields: numbered(
      ['Length', 28, 34],
      ['Chest'],
      ['Stomach'],
      ['Hip'],
      ['Shoulder'],
      ['Sleeve'],
      ['Cross back'],
      ['Neck'],
    ),
  },
];

/** "trousers" names the Trouser set too. */
export function standardSetNamed(typeName: string): StandardSet | undefined {
  const typed = fold(typeName);
  return STANDARD_SETS.find(({ name }) => typed === fold(name) || typed === fold(`${name}s`));
}

/** What a garment type of this name starts with: nothing, unless a standard set has the name. */
export function startingFields(
  typeName: string,
): Pick<GarmentType, 'measurementFields' | 'sleeveless'> {
  const set = standardSetNamed(typeName);
  if (!set) return {};
  return { measurementFields: set.fields, ...(set.sleeveless && { sleeveless: true }) };
}
