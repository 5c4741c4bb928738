import { rememberEach } from '../arrays/remember';
import type { StitchingPackage } from '../schema/records';
import type { Shop } from '../shop/shop';

const ANY_GARMENT = '';

const byGarmentType = rememberEach((packages: Shop['stitchingPackages']) => {
  const groups = new Map<string, StitchingPackage[]>();
  for (const offer of packages) {
    if (offer.oneOff) continue;
    const id = offer.garmentTypeId ?? ANY_GARMENT;
    const group = groups.get(id);
    if (group) group.push(offer);
    else groups.set(id, [offer]);
  }
  return groups;
});

/** The type's own packages, then those for any garment. */
export function packagesForType({ stitchingPackages }: Shop, id: string): StitchingPackage[] {
  const groups = byGarmentType(stitchingPackages);
  return [id, ANY_GARMENT].flatMap((key) => groups.get(key) ?? []);
}
