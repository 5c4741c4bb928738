import { ONE_OFF_PACKAGE } from './oneOff';
import type { ItemValues } from './values';
import type { BookingItem, StitchingPackage } from '../schema/records';

// Which of the shop's types, packages and services a line may take.

export function fitsGarment(offer: StitchingPackage, garmentTypeId: string): boolean {
  return offer.garmentTypeId === undefined || offer.garmentTypeId === garmentTypeId;
}

export function isOneOff({ packageId }: Pick<ItemValues, 'packageId'>): boolean {
  return packageId === ONE_OFF_PACKAGE.id;
}

/** Why a package cannot go on this garment. A saved item may always keep what it has. */
export function packageObstacle(
  offer: StitchingPackage,
  garmentTypeId: string,
  saved: BookingItem | undefined,
): 'inactive' | 'misfit' | undefined {
  const wasSaved = saved?.packageId === offer.id;
  if (!offer.active && !wasSaved) return 'inactive';
  const fits =
    fitsGarment(offer, garmentTypeId) || (wasSaved && saved.garmentTypeId === garmentTypeId);
  return fits ? undefined : 'misfit';
}
