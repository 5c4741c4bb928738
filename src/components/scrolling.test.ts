import { offsetShowing } from './scrolling';

const field = { top: 500, bottom: 580 };

test.each([
  ['stays where the field is in sight', [field], 400, 400],
  ['scrolls down no further than it must', [field], 0, 288],
  ['scrolls up no further than it must', [field], 900, 492],
  ['shows the top of a field that cannot fit', [{ top: 500, bottom: 900 }], 0, 500],
  ['shows what belongs with the field too', [{ top: 500, bottom: 700 }, field], 0, 408],
  ['gives up the group before the field', [{ top: 100, bottom: 700 }, field], 0, 288],
])('a view 300 high %s', (_name, spans, offset, expected) => {
  expect(offsetShowing(spans, offset, 300)).toBe(expected);
});
