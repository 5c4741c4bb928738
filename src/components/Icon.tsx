import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, size } from '@/theme/measures';
import { palette, type Tone } from '@/theme/palette';

const GLYPHS = {
  add: 'plus',
  back: 'chevron-left',
  bookings: 'book-open',
  calendar: 'calendar',
  call: 'phone',
  chosen: 'check',
  clear: 'x',
  clock: 'clock',
  collapse: 'chevron-up',
  customers: 'users',
  dayBook: 'list',
  edit: 'edit-2',
  handOver: 'shopping-bag',
  measure: 'sliders',
  message: 'message-square',
  money: 'inbox',
  moveDown: 'arrow-down',
  moveUp: 'arrow-up',
  print: 'printer',
  share: 'share-2',
  slip: 'file-text',
  backup: 'save',
  undo: 'rotate-ccw',
  expand: 'chevron-down',
  garments: 'scissors',
  open: 'chevron-right',
  prices: 'tag',
  problem: 'alert-triangle',
  products: 'package',
  repeat: 'repeat',
  search: 'search',
  settings: 'settings',
  subtract: 'minus',
} as const satisfies Record<string, keyof typeof Feather.glyphMap>;

export type IconName = keyof typeof GLYPHS;

export const ICON_FONT = Feather.font;

/** Icons only ever stand beside words or inside a named control, so screen readers skip them. */
export function Icon({ name, tone = 'ink' }: { name: IconName; tone?: Tone }): ReactElement {
  return <Feather aria-hidden name={GLYPHS[name]} size={size.icon} color={palette[tone]} />;
}

export function IconTile({
  name,
  round = false,
}: {
  name: IconName;
  round?: boolean;
}): ReactElement {
  return (
    <View style={[styles.tile, round && styles.round]}>
      <Icon name={name} tone="bronze" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: size.iconTile,
    minHeight: size.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: corner.input,
    backgroundColor: palette.inset,
  },
  round: { minWidth: size.header, minHeight: size.header, borderRadius: corner.round },
});
