import escapeHtml from 'escape-html';

import type { Block, Line, Paper } from './paper';
import { printStyle, type FontAddresses } from './printStyle';
import type { PaperSize } from './sizes';

/** Every text goes through here. `bdi` keeps an Urdu name from reordering its neighbours. */
function part(className: string, text: string | undefined): string {
  return text ? `<div class="${className}"><bdi>${escapeHtml(text)}</bdi></div>` : '';
}

function lineAsHtml(line: Line): string {
  switch (line.kind) {
    case 'amount':
      return `<div class="amount${line.strong ? ' strong' : ''}"><div class="what">${part('name', line.label)}${part('detail', line.detail)}</div>${part('value', line.value)}</div>`;
    case 'fact':
      return `<div class="fact">${part('label', line.label)}${part('text', line.text)}</div>`;
    case 'figures':
      return `<div class="figures">${line.figures.map(({ label, value }) => `<div>${part('label', label)}${part('figure', value)}</div>`).join('')}</div>`;
    case 'words':
      return part('words', line.text);
  }
}

function blockAsHtml({ heading, continues, lines }: Block): string {
  return `<section${continues ? ' class="continues"' : ''}>${part('heading', heading)}${lines.map(lineAsHtml).join('')}</section>`;
}

/** A whole page, for a printer or a PDF. */
export function paperAsHtml(paper: Paper, size: PaperSize, fonts: FontAddresses): string {
  const { fileName, head, blocks, largeType = false } = paper;
  return [
    '<!doctype html><html lang="en"><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<title>${fileName}</title><style>${printStyle(size, largeType, fonts)}</style></head>`,
    `<body class="${size}">`,
    head
      ? `<header>${part('title', head.title)}${head.lines.map((line) => part('detail', line)).join('')}</header>`
      : '',
    ...blocks.map(blockAsHtml),
    '</body></html>',
  ].join('\n');
}
