import type { Line, Paper } from './paper';
import { joinPresent } from '../values/text';

function lineAsText(line: Line): string {
  switch (line.kind) {
    case 'amount':
      return line.detail
        ? joinPresent([line.label, line.detail, line.value])
        : `${line.label} ${line.value}`;
    case 'fact':
      return joinPresent([line.label, line.text], ': ');
    case 'figures':
      return line.figures.map(({ label, value }) => joinPresent([label, value], ' ')).join('\n');
    case 'words':
      return line.text;
  }
}

/** For the share sheet and for an SMS. */
export function paperAsText({ head, blocks }: Paper): string {
  const paragraphs = blocks.map(({ heading, continues, lines }) => {
    const text = [heading, ...lines.map(lineAsText)].filter(Boolean).join('\n');
    return continues ? text : `\n${text}`;
  });
  return [...(head ? [head.title, ...head.lines] : []), ...paragraphs].join('\n').trim();
}

/** iOS wants `&` before the body, and every other system `?`. */
export function smsLink(phone: string, text: string, system: string): string {
  return `sms:${phone}${system === 'ios' ? '&' : '?'}body=${encodeURIComponent(text)}`;
}
