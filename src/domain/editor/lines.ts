import { typedQuantity } from './fields';
import type { ItemValues, ServiceValues } from './values';
import type { Booking, GarmentType, StitchingPackage } from '../schema/records';
import { findRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';

// What one line of the editor costs. A saved line keeps its copied price until its package, garment
// type or quantity differs from what was saved; every other line takes today's price.

export interface PricedLine {
  name: string;
  quantity: number;
  price: number;
  /** The saved price, when this line has just been given another. */
  priceWas?: number;
}

export interface LineProblem {
  field: 'garmentTypeId' | 'packageId' | 'serviceId' | 'quantity';
  problem: string;
}

export type LineReading = PricedLine | LineProblem;

export function fitsGarment(offer: StitchingPackage, garmentTypeId: string): boolean {
  return offer.garmentTypeId === undefined || offer.garmentTypeId === garmentTypeId;
}

function priced(
  offer: { name: string; price: number },
  typed: string,
  saved: { name: string; price: number; quantity: number; sameGarment: boolean } | undefined,
): LineReading {
  const parsed = typedQuantity.safeParse(typed);
  if (!parsed.success) {
    return { field: 'quantity', problem: parsed.error.issues[0]?.message ?? parsed.error.message };
  }
  const quantity = parsed.data;
  if (saved?.sameGarment && saved.quantity === quantity) {
    return { name: saved.name, quantity, price: saved.price };
  }
  const priceWas = saved?.price === offer.price ? undefined : saved?.price;
  return { name: offer.name, quantity, price: offer.price, priceWas };
}

export function readItem(line: ItemValues, shop: Shop, booking: Booking | undefined): LineReading {
  const saved = booking?.items.find(({ id }) => id === line.id);
  const sameGarment = saved?.garmentTypeId === line.garmentTypeId;
  const samePackage = saved?.packageId === line.packageId;

  const garment = findRecord(shop, 'garmentTypes', line.garmentTypeId);
  if (!garment) return { field: 'garmentTypeId', problem: 'Choose a garment type' };
  if (!garment.active && !sameGarment) {
    return { field: 'garmentTypeId', problem: `${garment.name} is inactive. Choose another type` };
  }
  const offer = findRecord(shop, 'stitchingPackages', line.packageId);
  if (!offer) return { field: 'packageId', problem: 'Choose a package' };
  if (!offer.active && !samePackage) {
    return { field: 'packageId', problem: `${offer.name} is inactive. Choose another package` };
  }
  if (!fitsGarment(offer, garment.id) && !(sameGarment && samePackage)) {
    return {
      field: 'packageId',
      problem: `${offer.name} is not for ${garment.name}. Choose another`,
    };
  }
  const kept =
    saved && samePackage
      ? { name: offer.name, price: saved.packagePrice, quantity: saved.quantity, sameGarment }
      : undefined;
  return priced(offer, line.quantity, kept);
}

export function readService(
  line: ServiceValues,
  shop: Shop,
  booking: Booking | undefined,
): LineReading {
  const saved = booking?.services.find(({ id }) => id === line.id);
  const offer = findRecord(shop, 'extraServices', line.serviceId);
  if (!offer) return { field: 'serviceId', problem: 'This service has been deleted. Remove it' };
  if (!offer.active && !saved) {
    return { field: 'serviceId', problem: `${offer.name} is inactive. Remove it` };
  }
  return priced(offer, line.quantity, saved && { ...saved, sameGarment: true });
}

type Choice = Pick<ItemValues, 'id' | 'garmentTypeId' | 'packageId'>;

/** The active garment types, and an inactive one that this line holds or was saved with. */
export function garmentChoices(
  line: Choice,
  shop: Shop,
  booking: Booking | undefined,
): GarmentType[] {
  const saved = booking?.items.find(({ id }) => id === line.id);
  return shop.garmentTypes.filter(
    ({ id, active }) => active || id === line.garmentTypeId || id === saved?.garmentTypeId,
  );
}

function usablePackages(
  line: Choice,
  shop: Shop,
  booking: Booking | undefined,
): StitchingPackage[] {
  const saved = booking?.items.find(({ id }) => id === line.id);
  return shop.stitchingPackages.filter((offer) =>
    offer.id === saved?.packageId
      ? saved.garmentTypeId === line.garmentTypeId || fitsGarment(offer, line.garmentTypeId)
      : offer.active && fitsGarment(offer, line.garmentTypeId),
  );
}

/** The packages that this line could be saved with, and the one it holds even if it could not. */
export function packageChoices(
  line: Choice,
  shop: Shop,
  booking: Booking | undefined,
): StitchingPackage[] {
  const usable = usablePackages(line, shop, booking);
  return shop.stitchingPackages.filter(
    (offer) => offer.id === line.packageId || usable.includes(offer),
  );
}

/** The package after a change of garment: the same if it fits, else the saved or the only one. */
export function packageAfterGarmentChange(
  line: Choice,
  shop: Shop,
  booking: Booking | undefined,
): string {
  const choices = usablePackages(line, shop, booking).map(({ id }) => id);
  if (choices.includes(line.packageId)) return line.packageId;
  const saved = booking?.items.find(({ id }) => id === line.id);
  if (saved?.garmentTypeId === line.garmentTypeId) return saved.packageId;
  return choices.length === 1 ? (choices[0] ?? '') : '';
}
