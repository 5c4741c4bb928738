import type {
  BookingItem,
  GarmentType,
  MeasurementSet,
  TakenFigures,
} from '@/domain/schema/records';

import type { Random } from './random';

/** Measures a made-up customer at their first garment of a type, and now and then again. */
export class MeasuringBook {
  readonly sets: MeasurementSet[] = [];
  private readonly latest = new Map<string, TakenFigures>();
  private readonly setsOf = new Map<string, number>();

  constructor(
    private readonly types: readonly GarmentType[],
    private readonly random: Random,
  ) {}

  measured(item: BookingItem, customerId: string, takenOn: string): BookingItem {
    const { random } = this;
    const { id: itemId, garmentTypeId } = item;
    const fields = this.types.find(({ id }) => id === garmentTypeId)?.measurementFields;
    if (!fields || random.chance(0.2)) return item;

    const whose = `${customerId} ${garmentTypeId}`;
    if (!this.latest.has(whose) || random.chance(0.1)) {
      const figures = fields.map(({ key, label, usual: { from, to } = { from: 8, to: 24 } }) => ({
        key,
        label,
        value: from + random.below((to - from) * 4) / 4,
      }));
      const taken = { takenOn, unit: 'in', figures } as const;
      const sequence = (this.setsOf.get(customerId) ?? 0) + 1;
      this.latest.set(whose, taken);
      this.setsOf.set(customerId, sequence);
      this.sets.push({ ...taken, id: random.uuid(), customerId, garmentTypeId, sequence, itemId });
    }
    return { ...item, measurements: this.latest.get(whose) };
  }
}
