import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space } from '@/theme/measures';
import { palette } from '@/theme/palette';

import { Dialog } from './Dialog';
import { Caption } from './Text';

export function ProgressDialog({
  title,
  percent,
}: {
  title: string;
  percent: number;
}): ReactElement {
  return (
    <Dialog title={title}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <Caption as="smallFigure">{percent}%. Keep the app open.</Caption>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  track: { height: space.close, borderRadius: corner.round, backgroundColor: palette.hairline },
  done: { flex: 1, borderRadius: corner.round, backgroundColor: palette.bronze },
});
