import { palette } from './palette';

function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

test.each(['ink', 'softInk', 'walnut', 'bronze', 'green', 'amber', 'red'] as const)(
  '%s text meets WCAG AA on every ground',
  (tone) => {
    for (const ground of [palette.page, palette.card, palette.inset, palette.redTint]) {
      expect((luminance(ground) + 0.05) / (luminance(palette[tone]) + 0.05)).toBeGreaterThanOrEqual(
        4.5,
      );
    }
  },
);
