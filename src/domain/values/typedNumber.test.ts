import * as fc from 'fast-check';

import { formatMoney, moneyAsTyped } from './format';
import { readMeasure, readMoney, withoutSymbol } from './typedNumber';
import { LIMITS } from '../schema/limits';

test.each([
  ['19.99', 1_999],
  ['1,250', 125_000],
  ['1,25,000', 12_500_000],
  ['125,000', 12_500_000],
  [' 300 ', 30_000],
  ['₹300', 30_000],
  ['₹ 1,250.50', 125_050],
  ['Rs.50', 5_000],
  ['rs 50', 5_000],
  ['300/-', 30_000],
  ['Rs. 300/-', 30_000],
  ['300.', 30_000],
  ['.5', 50],
  ['2,5', 250],
  ['2,55', 255],
  ['४५०', 45_000],
  ['৪৫০', 45_000],
  ['௪௫௦', 45_000],
  ['\u202a300\u202c', 30_000],
  ['0', 0],
])('money typed as %j is %i paise', (typed, paise) => {
  expect(readMoney(typed)).toEqual({ value: paise });
});

test.each([
  ['1e3', /digits only/],
  ['abc', /digits only/],
  ['.', /digits only/],
  ['-5', /negative/],
  ['₹-5', /negative/],
  ['1.234', /2 decimal places/],
  ['1,25,00', /comma/],
  ['1,2,3', /comma/],
  ['0,250', /comma/],
  ['1.250,50', /comma/],
  ['1.2.3', /one decimal point/],
  ['1 250', /space/],
  ['9'.repeat(30), /too large/],
  ['₹', /Enter a number/],
])('money typed as %j is refused', (typed, cause) => {
  expect(readMoney(typed)).toEqual({ problem: expect.stringMatching(cause) });
});

test.each([
  ['2,5', 2.5],
  ['1.250', 1.25],
  ['0.001', 0.001],
  ['३.२५', 3.25],
  ['2.5 m', 2.5],
  ['1,25,000', 125_000],
  ['1,250.5', 1_250.5],
  ['2 1/2', 2.5],
  ['2½', 2.5],
  ['2 ½ m', 2.5],
  ['15-1/2', 15.5],
  ['१५ ३/८', 15.375],
  ['¾', 0.75],
  ['1/8', 0.125],
])('a measure typed as %j is %d', (typed, value) => expect(readMeasure(typed)).toEqual({ value }));

test.each([
  ['151/2', '151/2 is ambiguous: type 15 1/2, with a space'],
  ['3/2', '3/2 is ambiguous: type it like 2 1/2 or 2.5'],
  ['2 1/0', '2 1/0 is ambiguous: type it like 2 1/2 or 2.5'],
  ['2⅓', 'Use halves, quarters, eighths or a decimal'],
  ['2.5½', 'Use digits only, with no letters or signs'],
  ['-1/2', 'A number here cannot be negative'],
])('a measure typed as %j is refused', (typed, problem) => {
  expect(readMeasure(typed)).toEqual({ problem });
});

test.each([
  ['AED400', 'AED', 40_000],
  ['aed 1,250.50', 'AED', 125_050],
  ['400 AED', 'AED', 40_000],
  ['Dh.50', 'Dh', 5_000],
  ['Ksh 50', 'Ksh.', 5_000],
  ['S$.50', 'S$', 50],
  ['د.إ 400', 'د.إ', 40_000],
  ['Rs.50', 'R', 5_000],
  ['150', '1', 15_000],
  ['AED400', '₹', undefined],
  ['AED', 'AED', undefined],
  ['4AED00', 'AED', undefined],
])('money typed as %j where the symbol is %j is %s paise', (typed, symbol, paise) => {
  expect(readMoney(withoutSymbol(typed, symbol))).toEqual(
    paise === undefined ? { problem: expect.stringMatching(/digits only/) } : { value: paise },
  );
});

test('a measure with one comma before three digits is ambiguous', () => {
  expect(readMeasure('1,250')).toEqual({ problem: '1,250 is ambiguous: type 1250 or 1.250' });
  expect(readMeasure('1.2505')).toEqual({ problem: 'Use at most 3 decimal places' });
});

test.each([
  [12_375_000, '₹1,23,750'],
  [64_950, '₹649.50'],
  [5, '₹0.05'],
  [0, '₹0'],
  [100_000, '₹1,000'],
  [LIMITS.money, '₹99,99,999.99'],
])('%i paise shows as %s', (paise, shown) => expect(formatMoney(paise, '₹')).toBe(shown));

test('every amount reads back from the way it is shown and the way a form is filled', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: LIMITS.money }), (paise) => {
      expect(readMoney(formatMoney(paise, '₹'))).toEqual({ value: paise });
      expect(readMoney(moneyAsTyped(paise))).toEqual({ value: paise });
    }),
    { seed: 1, numRuns: 500 },
  );
});
