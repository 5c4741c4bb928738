import { CormorantGaramond_400Regular } from '@expo-google-fonts/cormorant-garamond/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import type { TextStyle } from 'react-native';

export const FONT_FILES = { CormorantGaramond_400Regular, Inter_400Regular, Inter_500Medium };

export const face = {
  titles: 'CormorantGaramond_400Regular',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
} as const satisfies Record<string, keyof typeof FONT_FILES>;

// Cormorant's usual 1 reads as I. Figures are set in Inter, and a digit in a name takes lining form.
const serif: TextStyle = { fontFamily: face.titles, fontVariant: ['lining-nums'] };

export const lettering = {
  pageTitle: { ...serif, fontSize: 28, lineHeight: 36 },
  headerTitle: { ...serif, fontSize: 22, lineHeight: 28, letterSpacing: 0.6 },
  cardTitle: { ...serif, fontSize: 20, lineHeight: 26 },
  figure: { fontFamily: face.medium, fontSize: 20, lineHeight: 26, fontVariant: ['tabular-nums'] },
  amount: { fontFamily: face.medium, fontSize: 15, lineHeight: 22, fontVariant: ['tabular-nums'] },
  strong: { fontFamily: face.medium, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: face.regular, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: face.regular, fontSize: 13, lineHeight: 19 },
  smallFigure: {
    fontFamily: face.regular,
    fontSize: 13,
    lineHeight: 19,
    fontVariant: ['tabular-nums'],
  },
  chip: { fontFamily: face.medium, fontSize: 14, lineHeight: 20 },
  input: { fontFamily: face.regular, fontSize: 16 },
  capitals: {
    fontFamily: face.medium,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type Lettering = keyof typeof lettering;
