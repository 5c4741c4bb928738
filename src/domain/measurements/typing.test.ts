import { seededRandom } from 'testing/random';

import { formatFigure } from './format';
import { layOutSheet, readSheet } from './sheet';
import { readFigure, withFraction } from './typing';
import type { LengthUnit, TakenFigures } from '../schema/records';
import { startingFields } from '../schema/standardSets';

test.each(['15.5', '15,5', '15 1/2', '15-1/2', '15½', '15 ½', '15.5"', '15½”', '१५.५', '15.5 in'])(
  '%s is 15½',
  (typed) => expect(readFigure(typed, 'in')).toEqual({ value: 15.5 }),
);

test.each([
  ['151/2', /ambiguous/],
  ['40 cm', /in inches/],
  ['-3', /negative/],
  ['1000', /from 0 to 999/],
  ['wide', /digits/],
])('%s is refused', (typed, cause) => {
  expect(readFigure(typed, 'in')).toEqual({ problem: expect.stringMatching(cause) });
});

test('every eighth of an inch reads back as typed', () => {
  const random = seededRandom(8);
  const glyphs = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];
  const slashed = ['', '1/8', '1/4', '3/8', '1/2', '5/8', '3/4', '7/8'];
  for (let eighths = 8; eighths < 8 * 120; eighths += 1) {
    const [whole, part] = [Math.floor(eighths / 8), eighths % 8];
    const onTape = `${whole}${glyphs[part]}`;
    const ways = [onTape, String(eighths / 8), `${whole} ${slashed[part]}`];
    if (part > 0) ways.push(`${whole}-${slashed[part]}`);
    for (const way of ways) {
      const reading = readFigure(way + random.pick(['', '"', ' ', ' in']), 'in');
      expect(reading).toEqual({ value: eighths / 8 });
    }
    expect(formatFigure(JSON.parse(JSON.stringify(eighths / 8)), 'in')).toBe(onTape);
  }
});

test.each<[string, number, LengthUnit, string]>([
  ['15', 0.5, 'in', '15½'],
  ['15.', 0.25, 'in', '15¼'],
  ['15½', 0.75, 'in', '15¾'],
  ['15½', 0.5, 'in', '15'],
  ['', 0.5, 'in', '½'],
  ['½', 0.5, 'in', ''],
  ['39', 0.5, 'cm', '39.5'],
  ['151/2', 0.5, 'in', '151/2'],
])('"%s" and the key for %d, in %s, give "%s"', (typed, fraction, unit, expected) => {
  expect(withFraction(typed, fraction, unit)).toBe(expected);
});

describe('notes on a chest', () => {
  const shirt = { id: '', name: 'Shirt', active: true, ...startingFields('Shirt') };
  const forty: TakenFigures = {
    takenOn: '2027-01-01',
    unit: 'in',
    figures: [{ key: 2, label: 'Chest', value: 40 }],
  };

  test.each<[string, LengthUnit, TakenFigures | undefined, string[]]>([
    ['30', 'in', forty, ['Chest was 40, now 30']],
    ['42', 'in', forty, []],
    ['102', 'cm', forty, []],
    ['40', 'cm', forty, ['Chest was 40 in, now 40 cm']],
    ['20', 'in', undefined, []],
    ['4', 'in', undefined, ['Chest is usually 34 to 52 in for an adult']],
    ['400', 'cm', undefined, ['Chest is usually 86 to 132 cm for an adult']],
  ])('%s %s', (typed, unit, last, notes) => {
    const reading = readSheet(layOutSheet(shirt, { unit, start: undefined, last }), { 2: typed });
    expect(reading).toEqual({ figures: [{ key: 2, label: 'Chest', value: Number(typed) }], notes });
  });
});
