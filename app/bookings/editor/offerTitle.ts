import { joinPresent } from '@/domain/values/text';

/** A chip's words: "Shirt basic · ₹400 · inactive". */
export function offerTitle(
  { name, active }: { name: string; active: boolean },
  price?: string,
): string {
  return joinPresent([name, price, !active && 'inactive']);
}
