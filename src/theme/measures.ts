import { palette } from './palette';

export const space = {
  hair: 2,
  tight: 4,
  close: 8,
  between: 12,
  gutter: 16,
} as const;
export type Space = keyof typeof space;

export const corner = { input: 10, button: 14, card: 18, dialog: 24, round: 999 } as const;

export const size = {
  icon: 20,
  iconTile: 38,
  target: 44,
  input: 48,
  header: 58,
  /** On a tablet the content keeps to a column this wide. */
  column: 640,
  dialog: 440,
  /** A window lower than this has no more room than a phone with its keyboard up. */
  lowWindow: 540,
} as const;

export const lift = {
  card: '0 1px 3px rgba(44,40,37,0.04)',
  footer: '0 -2px 8px rgba(44,40,37,0.06)',
  focusRing: `0 0 0 1px ${palette.bronze}`,
} as const;
