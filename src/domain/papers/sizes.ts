import type { Settings } from '../schema/records';
import type { Change } from '../shop/shop';

type SlipSize = NonNullable<Settings['slipSize']>;
export type PaperSize = SlipSize | 'A4';

interface Sheet {
  title: string;
  /** In millimetres. A roll is cut where the print ends, so its height only breaks the pages. */
  width: number;
  height: number;
  margin: number;
  /** Of ordinary text, in points. */
  type: number;
}

// A 58 mm printer marks 48 mm of its roll, and an 80 mm one 72 mm.
export const SHEETS: Record<PaperSize, Sheet> = {
  A4: { title: 'A4', width: 210, height: 297, margin: 12, type: 9 },
  A5: { title: 'A5', width: 148, height: 210, margin: 10, type: 9.5 },
  roll58: { title: '58 mm roll', width: 58, height: 297, margin: 5, type: 8 },
  roll80: { title: '80 mm roll', width: 80, height: 297, margin: 4, type: 9 },
};

/** The size that the shop chose last, if this paper comes in it. Undefined for a message. */
export function sizeInUse(
  sizes: readonly PaperSize[],
  { slipSize }: Settings,
): PaperSize | undefined {
  return sizes.find((size) => size === slipSize) ?? sizes[0];
}

export function chooseSlipSize(size: PaperSize): Change {
  return ({ settings }) => (size === 'A4' ? {} : { settings: { ...settings, slipSize: size } });
}
