import type { StitchingPackage } from '../schema/records';

/**
 * Every item has a package, so one-off jobs share this one, and each carries its own name and
 * price. It joins the shop's packages with the first such job, under the same id in every shop.
 */
export const ONE_OFF_PACKAGE: StitchingPackage = {
  id: '6f1c0e0a-52b7-4d0e-9c39-0b5a7e41d8c2',
  name: 'One-off job',
  price: 0,
  active: true,
  oneOff: true,
};

export function isOneOff({ packageId }: { packageId: string }): boolean {
  return packageId === ONE_OFF_PACKAGE.id;
}
