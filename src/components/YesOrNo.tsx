import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type View } from 'react-native';

import { size, space } from '@/theme/measures';

import { Button } from './Button';
import { useIsShort } from './KeyboardSpace';
import { Column, Row } from './layout';
import { placeOfLastTap, shieldUntilPause } from './TapShield';

export interface YesOrNoProps {
  /** The words of the button that goes ahead, and of the one that does not. */
  yes: string;
  no: string;
  onYes: () => void;
  onNo: () => void;
}

/**
 * The two answers to a destructive question. They change places if Yes would lie under the tap that
 * asked it, so that tapping on and on at one spot destroys nothing.
 */
export function YesOrNo({ yes, no, onYes, onNo }: YesOrNoProps): ReactElement {
  const [tap] = useState(placeOfLastTap);
  const [swapped, setSwapped] = useState(false);
  const isShort = useIsShort();
  const row = useRef<View>(null);

  function avoidTap(): void {
    if (!tap) return;
    row.current?.measure((_x, _y, width, height, left, top) => {
      const isLevel = tap.y > top - space.gutter && tap.y < top + height + space.gutter;
      if (!isLevel) return;
      const pastMiddle = tap.x - (left + width / 2);
      if (pastMiddle > 0) setSwapped(true);
      // Near the middle, a fingertip is over both answers whichever way round they are.
      if (Math.abs(pastMiddle) < size.target / 2) shieldUntilPause();
    });
  }
  // The dialog moves when the keyboard goes, which is no layout event for this row.
  useEffect(avoidTap, [tap, isShort]);

  return (
    <Row ref={row} onLayout={avoidTap} style={[styles.row, swapped && styles.swapped]}>
      <Column fill>
        <Button kind="secondary" title={no} onPress={onNo} />
      </Column>
      <Column fill>
        <Button kind="danger" title={yes} onPress={onYes} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  swapped: { flexDirection: 'row-reverse' },
});
