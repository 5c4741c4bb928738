import type { Paper } from './paper';
import type { PaperSize } from './sizes';

/** The ways out of the app for a paper. None of them can tell whether it was sent or printed. */
export interface Outlets {
  /** Absent in a browser with no share sheet. */
  shareText?: (text: string) => Promise<void>;
  /** In a browser only: a phone's share sheet has its own Copy. */
  copyText?: (text: string) => Promise<void>;
  /** Opens the messaging app with the text filled in. */
  composeSms: (phone: string, text: string) => Promise<void>;
  print: (paper: Paper, size: PaperSize) => Promise<void>;
  /** Absent in a browser, whose print dialog saves a PDF itself. */
  sharePdf?: (paper: Paper, size: PaperSize) => Promise<void>;
}
