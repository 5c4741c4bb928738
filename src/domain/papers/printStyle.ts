import { SHEETS, type PaperSize } from './sizes';

/** Where the page finds each of the app's typefaces. */
export type FontAddresses = Record<'titles' | 'regular' | 'medium', string>;

const LARGE_TYPE = 1.35;

function fontFace(family: string, weight: number, address: string): string {
  return `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; src: url("${address}"); }`;
}

/** The app's lettering in black on white, since a receipt printer has no greys. */
export function printStyle(size: PaperSize, largeType: boolean, fonts: FontAddresses): string {
  const { width, height, margin, type } = SHEETS[size];
  return `
${fontFace('Titles', 400, fonts.titles)}
${fontFace('Body', 400, fonts.regular)}
${fontFace('Body', 500, fonts.medium)}
@page { size: ${width}mm ${height}mm; margin: ${margin}mm; }
html { font-size: ${type}pt; }
body {
  margin: 0; color: #000; background: #fff; overflow-wrap: anywhere;
  font: ${largeType ? LARGE_TYPE : 1}rem/1.4 Body, sans-serif;
}
bdi { white-space: pre-line; }
header { padding-bottom: 0.8rem; text-align: center; }
section { padding: 0.5rem 0; border-top: 0.4pt solid; break-inside: avoid; }
.continues { padding-top: 0; border-top: none; }
.title { font: 2.3rem/1.15 Titles, Body, serif; font-variant-numeric: lining-nums; margin-bottom: 0.3rem; }
.heading { margin-bottom: 0.25rem; font-size: 1.2em; font-weight: 500; }
.label { font-size: 0.8rem; font-weight: 500; letter-spacing: 0.08em; text-transform: uppercase; }
.detail { font-size: 0.9em; }
.amount, .fact { display: flex; gap: 0.8rem; align-items: baseline; padding: 0.1rem 0; }
.what, .text { flex: 1; }
.fact .label { flex: 0 0 28%; }
.value { white-space: nowrap; }
.value bdi { white-space: inherit; }
.value, .figure { font-weight: 500; font-variant-numeric: tabular-nums; }
.strong { font-size: 1.25em; font-weight: 500; }
.figures { display: flex; flex-wrap: wrap; gap: 0.4rem 0; padding: 0.3rem 0; }
.figures > div { box-sizing: border-box; width: 25%; padding-right: 0.4rem; }
.figure { font-size: 1.35em; line-height: 1.15; }

.roll58 .title, .roll80 .title { font-size: 1.9rem; }
.roll58 .fact { display: block; }
.roll58 .figures > div { width: 50%; }
.roll80 .figures > div { width: 33.3%; }

.A4 section { padding-bottom: 0.25rem; }
.A4 .what { display: flex; gap: 0.8rem; align-items: baseline; }
.A4 .name { flex: 0 0 36%; }
.A4 .value { min-width: 20%; text-align: right; }`;
}
