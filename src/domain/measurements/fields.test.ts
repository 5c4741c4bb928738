import { listFigures, measure, measured } from 'testing/measuring';
import { seededRandom } from 'testing/random';
import { SmallShop } from 'testing/smallShop';

import {
  fieldsInUse,
  withFieldMoved,
  withFieldRestored,
  withFieldRetired,
  withSetAdopted,
} from './fields';
import { changesBetween } from './history';
import { namedAsToday } from './sets';
import { garmentsMadeFor } from '../garments/made';
import { garmentTypeFormSchema, garmentTypeValues, saveGarmentType } from '../garments/types';
import type { MeasurementField } from '../schema/records';
import { STANDARD_SETS } from '../schema/standardSets';
import { deleteRecord } from '../shop/deletion';
import { daysAfter } from '../values/dates';

let small: SmallShop;
beforeEach(() => {
  small = new SmallShop();
});

const shirt = () => small.shop.garmentTypes[0]!;
const labels = (fields?: MeasurementField[]) => fieldsInUse(fields).map(({ label }) => label);
function changeFields(change: (fields: MeasurementField[]) => MeasurementField[]): void {
  small.apply(saveGarmentType(shirt(), { measurementFields: change(shirt().measurementFields!) }));
}
const renamed = (key: number, label: string) => (fields: MeasurementField[]) =>
  fields.map((field) => (field.key === key ? { ...field, label } : field));

test('a type named after a set starts with it', () => {
  const types = small.shop.garmentTypes;
  expect(types.map((type) => labels(type.measurementFields).length)).toEqual([8, 7, 8, 11, 0]);
  expect(types.filter(({ sleeveless }) => sleeveless).map(({ name }) => name)).toEqual(['Trouser']);

  small.apply(
    saveGarmentType(garmentTypeValues(small.newId(), { id: '', name: 'salwars', active: true })),
  );
  small.apply(saveGarmentType(types[4]!, { name: 'Coat' }));
  const [coat, salwar] = small.shop.garmentTypes.slice(4);
  expect(labels(coat!.measurementFields)).toContain('Cross back');
  expect(labels(salwar!.measurementFields)).toEqual(['Length', 'Hip', 'Knee', 'Bottom']);
  expect(salwar!.sleeveless).toBe(true);
});

test('an edit of a type saves only what it changed', () => {
  const opened = shirt();
  small.apply(saveGarmentType(opened, { active: false }));
  small.apply(saveGarmentType(opened, { name: 'Bush shirt' }));
  expect(shirt()).toEqual({ ...opened, name: 'Bush shirt', active: false });
});

test('saved figures survive a rename, a move, a retirement and an adopted set', () => {
  measure(small, { Length: '29', Chest: '40', Hip: '41', Neck: '15½' });
  const shown = () => listFigures(namedAsToday(small.shop.measurementSets[0]!, shirt()));
  changeFields(renamed(2, 'छाती'));
  changeFields((fields) => withFieldMoved(fields, 2, -1));
  changeFields((fields) => withFieldRetired(fields, 8, fields));
  expect(shown()).toBe('छाती 40 · Length 29 · Hip 41 · Neck 15½');
  expect(listFigures(small.book().items[0]!.measurements!)).toBe('छाती 40 · Length 29 · Hip 41');

  changeFields((fields) => withSetAdopted(fields, STANDARD_SETS[5]!));
  changeFields((fields) => withFieldRestored(fields, 8));
  expect(labels(shirt().measurementFields).slice(0, 5)).toEqual([
    'Length',
    'Hip',
    'Knee',
    'Bottom',
    'छाती',
  ]);
  expect(listFigures(small.book().items[0]!.measurements!)).toBe(
    'Length 29 · Hip 41 · छाती 40 · Neck 15½',
  );
});

test('two fields cannot share a name, even with a retired one', () => {
  const problem = (measurementFields: MeasurementField[]) =>
    garmentTypeFormSchema.safeParse({ ...shirt(), measurementFields }).error?.issues[0]?.message;
  const twice = renamed(3, 'chest')(shirt().measurementFields!);
  expect(problem(twice)).toBe('There is already a measurement called Chest');
  expect(problem(withFieldRetired(twice, 2, twice))).toMatch(/^Chest is retired/);
});

test('a type that has been measured for cannot be deleted', () => {
  const kurta = small.shop.garmentTypes[2]!.id;
  measure(small, { Chest: '40' }, { garmentTypeId: kurta });
  expect(() => small.apply(deleteRecord('garmentTypes', kurta))).toThrow(/in use/);
});

test('the history says what changed', () => {
  measure(small, { Length: '29', Chest: '40', Neck: '15' });
  measure(small, { Chest: '41.5', Hip: '42', Neck: '' });
  const [earlier, later] = small.shop.measurementSets;
  expect(changesBetween(earlier!, later!, shirt())).toEqual([
    'Chest 40 to 41½',
    'Hip added',
    'Neck left out',
  ]);
});

test('only what is ready or handed over counts as made', () => {
  for (const status of ['Booked', 'InProgress', 'Ready', 'Collected'] as const)
    small.book({}, status);
  expect(garmentsMadeFor(small.shop, small.asha)).toMatchObject([{ name: 'Shirt', pieces: 4 }]);
});

test.each([1, 2, 3, 4, 5])(
  'no later measuring or change of fields alters a saved booking, seed %i',
  (seed) => {
    const random = seededRandom(seed);
    const wearer = () => random.pick(['', 'Rohan']);
    const anyField = () => random.pick(shirt().measurementFields!);
    const figures = () => ({
      [random.pick(labels(shirt().measurementFields))]: String(10 + random.below(320) / 8),
    });
    const asSaved = new Map<string, string>();
    const figuresOn = (id: string) =>
      JSON.stringify(small.booking(id).items.map((item) => item.measurements));
    const anyBooking = () => random.pick(small.shop.bookings).id;

    function save(form: ReturnType<SmallShop['form']>): void {
      asSaved.set(form.id, figuresOn(small.save(measured(small, form, figures())).id));
    }
    const book = () => save(small.form({ items: [small.item({ wearer: wearer() })] }));
    const actions = [
      book,
      () => save(small.reopen(anyBooking())),
      () => small.save({ ...small.reopen(anyBooking()), notes: random.uuid() }),
      () => measure(small, figures(), { wearer: wearer() }),
      () =>
        small.apply(
          deleteRecord('measurementSets', random.pick(small.shop.measurementSets)?.id ?? ''),
        ),
      () => changeFields(renamed(anyField().key, random.uuid().slice(0, 8))),
      () =>
        changeFields((fields) =>
          withFieldMoved(fields, anyField().key, random.pick([1, -1] as const)),
        ),
      () => changeFields((fields) => withFieldRetired(fields, 2 + random.below(7), fields)),
      () => changeFields((fields) => withFieldRestored(fields, anyField().key)),
      () =>
        small.apply(({ settings }) => ({
          settings: { ...settings, lengthUnit: random.pick(['in', 'cm'] as const) },
        })),
      () => (small.today = daysAfter(small.today, 1)),
    ];

    book();
    for (let step = 0; step < 150; step += 1) {
      random.pick(actions)();
      for (const [id, saved] of asSaved) expect(figuresOn(id)).toBe(saved);
    }
    expect([...asSaved.values()].filter((saved) => saved.includes('value')).length).toBeGreaterThan(
      4,
    );
  },
);
