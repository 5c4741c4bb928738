import type { PaperSize } from './sizes';

export type Line =
  /** A name with its amount opposite, and how that was worked out. */
  | { kind: 'amount'; label: string; detail?: string; value: string; strong?: boolean }
  | { kind: 'fact'; label: string; text: string }
  | { kind: 'figures'; figures: { label: string; value: string }[] }
  | { kind: 'words'; text: string };

/** Lines that belong together, which no page break parts. */
export interface Block {
  heading?: string;
  /** It carries on the list that the block before it began. */
  continues?: boolean;
  lines: Line[];
}

/** All that a paper or a message says. Its text, its preview and its print only lay this out. */
export interface Paper {
  /** What it is: "Job ticket". */
  name: string;
  /** Without an extension, and made of nothing that a user typed. */
  fileName: string;
  /** Absent on a message, which starts with its first sentence. */
  head?: { title: string; lines: string[] };
  blocks: Block[];
  /** The number that it can go to as an SMS. */
  phone?: string;
  /** What it can be printed on. A message has none. */
  sizes: readonly PaperSize[];
  /** It is read from across a cutting table. */
  largeType?: boolean;
  /** It can be too long for the share sheet, so it is shared as a file. */
  long?: boolean;
}

/** A fact's line, or none if there is nothing to say. */
export function fact(label: string, text: string | undefined): Line[] {
  return text ? [{ kind: 'fact', label, text }] : [];
}

export function words(...texts: (string | false | undefined)[]): Line[] {
  return texts.flatMap((text) => (text ? [{ kind: 'words', text }] : []));
}

export function withoutEmptyBlocks(blocks: Block[]): Block[] {
  return blocks.filter(({ heading, lines }) => heading !== undefined || lines.length > 0);
}
