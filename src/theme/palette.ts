export const palette = {
  page: '#FAF7F2',
  card: '#FFFCF8',
  inset: '#F4EFE7',
  ink: '#2C2825',
  softInk: '#5C524A',
  walnut: '#3D3329',
  bronze: '#80603D',
  bronzeTint: 'rgba(184,149,108,0.14)',
  /** Too pale for text or controls. */
  ornament: '#B7956C',
  hairline: '#E8E2D9',
  outline: '#8A7D72',
  green: '#2E6B4F',
  amber: '#805A18',
  red: '#9B3A2F',
  redTint: '#FBECEA',
  pressed: 'rgba(44,40,37,0.12)',
  scrim: 'rgba(20,18,16,0.58)',
  clear: 'transparent',
} as const;

/** The colours that text and icons may take. */
export type Tone = 'ink' | 'softInk' | 'walnut' | 'bronze' | 'card' | 'green' | 'amber' | 'red';
