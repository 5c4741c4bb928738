import { startingFields } from '../schema/standardSets';

/** Format 1 to 2: a type named after a standard set gets its fields. The record is not yet checked. */
export function garmentTypeToFormat2(type: Record<string, unknown>): Record<string, unknown> {
  return typeof type.name === 'string' ? { ...startingFields(type.name), ...type } : type;
}
