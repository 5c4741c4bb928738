import { measureAsRead, moneyAsRead } from './numberAsRead';

test.each([
  ['12,00', '₹12'],
  ['Rs. 1200/-', '₹1,200'],
  ['३००', '₹300'],
  ['1200', undefined],
  ['1,200', undefined],
  ['₹1,200', undefined],
  ['12.', undefined],
  ['twelve', undefined],
  ['', undefined],
])('money typed as "%s" is shown as %s', (typed, shown) => {
  expect(moneyAsRead(typed, '₹')).toBe(shown);
});

test("the shop's own symbol is read", () => {
  expect(moneyAsRead('AED 12,00', 'AED')).toMatch(/^AED ?12$/);
});

test('a measure is shown unless it was typed as a plain decimal', () => {
  expect(['2 1/2', '2,5', '2.5'].map(measureAsRead)).toEqual(['2.5', '2.5', undefined]);
});
