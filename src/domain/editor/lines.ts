import type { z } from 'zod';

import { typedAgreedPrice, typedQuantity, typedWork } from './fields';
import { isOneOff, packageObstacle, fitsGarment } from './offers';
import type { ItemValues, ServiceValues } from './values';
import type { Booking, BookingItem, GarmentType, StitchingPackage } from '../schema/records';
import { findRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';

export { fitsGarment };

// What one line of the editor costs. A typed price holds whatever else changes. Otherwise a saved
// line keeps its price until it takes another package or garment, or more pieces.

interface Offer {
  name: string;
  price: number;
}

export interface PricedLine extends Offer {
  quantity: number;
  agreed?: true;
  /** The saved price, when this line has just been given the list's. */
  priceWas?: number;
}

export interface LineProblem {
  field: keyof ItemValues | keyof ServiceValues;
  problem: string;
}

export type LineReading = PricedLine | LineProblem;

export function isPriced(reading: LineReading): reading is PricedLine {
  return 'price' in reading;
}

function problemAt(field: LineProblem['field'], error: z.ZodError): LineProblem {
  return { field, problem: error.issues[0]?.message ?? error.message };
}

/** `held` is how many pieces the saved price still covers. */
function listPriced(offer: Offer, quantity: number, saved?: Offer & { held: number }): PricedLine {
  if (saved && quantity <= saved.held) return { name: saved.name, quantity, price: saved.price };
  const priceWas = saved?.price === offer.price ? undefined : saved?.price;
  return { name: offer.name, quantity, price: offer.price, priceWas };
}

function agreed(name: string, quantity: number, typedPrice: string): LineReading {
  const price = typedAgreedPrice.safeParse(typedPrice);
  if (!price.success) return problemAt('agreedPrice', price.error);
  return { name, quantity, price: price.data, agreed: true };
}

export function savedItem(
  { id }: { id: string },
  booking: Booking | undefined,
): BookingItem | undefined {
  return booking?.items.find((item) => item.id === id);
}

function chosenOffer(
  line: ItemValues,
  shop: Shop,
  saved: BookingItem | undefined,
): Offer | LineProblem {
  const garment = findRecord(shop, 'garmentTypes', line.garmentTypeId);
  if (!garment) return { field: 'garmentTypeId', problem: 'Choose a garment type' };
  if (!garment.active && saved?.garmentTypeId !== garment.id) {
    return { field: 'garmentTypeId', problem: `${garment.name} is inactive. Choose another type` };
  }
  if (isOneOff(line)) {
    const work = typedWork.safeParse(line.work);
    return work.success ? { name: work.data, price: 0 } : problemAt('work', work.error);
  }
  const offer = findRecord(shop, 'stitchingPackages', line.packageId);
  if (!offer) return { field: 'packageId', problem: 'Choose a package' };
  const problems = {
    inactive: `${offer.name} is inactive. Choose another package`,
    misfit: `${offer.name} is not for ${garment.name}. Choose another`,
  };
  const obstacle = packageObstacle(offer, garment.id, saved);
  return obstacle ? { field: 'packageId', problem: problems[obstacle] } : offer;
}

export function readItem(line: ItemValues, shop: Shop, booking: Booking | undefined): LineReading {
  const saved = savedItem(line, booking);
  const offer = chosenOffer(line, shop, saved);
  if ('problem' in offer) return offer;
  const quantity = typedQuantity.safeParse(line.quantity);
  if (!quantity.success) return problemAt('quantity', quantity.error);
  if (isOneOff(line)) return agreed(offer.name, quantity.data, line.agreedPrice);

  const before = saved?.packageId === line.packageId ? saved : undefined;
  const name = before?.packageName ?? offer.name;
  if (line.agreedPrice.trim() !== '') return agreed(name, quantity.data, line.agreedPrice);
  if (!before) return listPriced(offer, quantity.data);
  const holds = before.garmentTypeId === line.garmentTypeId && !before.priceAgreed;
  const held = holds ? before.quantity : 0;
  return listPriced(offer, quantity.data, { name, price: before.packagePrice, held });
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
  const quantity = typedQuantity.safeParse(line.quantity);
  if (!quantity.success) return problemAt('quantity', quantity.error);
  return listPriced(offer, quantity.data, saved && { ...saved, held: saved.quantity });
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
