import type { MeasurementField } from '../schema/records';
import type { StandardSet } from '../schema/standardSets';
import { fold } from '../values/text';

// A saved field is never removed and its key never reused, since figures are filed under the key.

type Fields = readonly MeasurementField[];

export function fieldsInUse(fields: Fields = []): MeasurementField[] {
  return fields.filter(({ retired }) => !retired);
}

function nextKey(fields: Fields): number {
  return Math.max(0, ...fields.map(({ key }) => key)) + 1;
}

export function withNewField(fields: Fields): MeasurementField[] {
  return [...fields, { key: nextKey(fields), label: '' }];
}

/** Changes places with the nearest field in use above or below it. */
export function withFieldMoved(fields: Fields, key: number, step: 1 | -1): MeasurementField[] {
  const inUse = fieldsInUse(fields);
  const position = inUse.findIndex((field) => field.key === key);
  const [one, other] = [inUse[position], inUse[position + step]];
  if (!one || !other) return [...fields];
  return fields.map((field) => (field === one ? other : field === other ? one : field));
}

/** A field that was never saved has no figures, and simply goes. */
export function withFieldRetired(
  fields: Fields,
  key: number,
  saved: Fields = [],
): MeasurementField[] {
  const asSaved = saved.find((field) => field.key === key);
  return fields.flatMap((field) => {
    if (field.key !== key) return [field];
    return asSaved ? [{ ...field, label: field.label.trim() || asSaved.label, retired: true }] : [];
  });
}

export function withFieldRestored(fields: Fields, key: number): MeasurementField[] {
  return fields.map((field) => (field.key === key ? { ...field, retired: undefined } : field));
}

/** The set's fields in the set's order, then the others. One of the same name keeps its figures. */
export function withSetAdopted(fields: Fields, set: StandardSet): MeasurementField[] {
  const firstFree = nextKey(fields);
  const adopted = set.fields.map((field, position) => ({
    ...field,
    key: fields.find(({ label }) => fold(label) === fold(field.label))?.key ?? firstFree + position,
  }));
  return [...adopted, ...fields.filter(({ key }) => !adopted.some((field) => field.key === key))];
}
