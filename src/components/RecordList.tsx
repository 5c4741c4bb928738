import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space } from '@/theme/measures';
import { palette } from '@/theme/palette';

import { centredColumn } from './layout';
import { ListCell } from './ListCell';
import { ListScroller } from './listScroller';

/** FlashList lays out every entry it is given, so it gets more only as the user nears the end. */
const FIRST_ROWS = 40;

/** FlashList's own figure for a phone. In a browser it would draw twice as far out of sight. */
const DRAW_DISTANCE = 250;

const NO_ANCHORING = { disabled: true };

export interface RecordListProps<Entry> {
  entries: readonly Entry[];
  renderRow: (entry: Entry) => ReactElement;
  /** Names the search and filter in force. When it changes, the list starts again from the top. */
  view?: string;
  /** Draws the rows as one divided card. They bring their own padding. */
  joined?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
  empty: ReactElement;
}

export function RecordList<Entry extends { id: string }>(
  props: RecordListProps<Entry>,
): ReactElement {
  const { entries, renderRow, view = '', joined, header, footer, empty } = props;
  const list = useRef<FlashListRef<Entry>>(null);
  const [grown, setGrown] = useState({ view, rows: FIRST_ROWS });
  const rows = grown.view === view ? grown.rows : FIRST_ROWS;
  const shown = useMemo(() => entries.slice(0, rows), [entries, rows]);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view]);

  function place(entry: Entry): ReactElement {
    if (!joined) return <View style={styles.row}>{renderRow(entry)}</View>;
    const isLast = entry === shown.at(-1);
    return (
      <View style={[styles.row, !isLast && styles.touching]}>
        <View style={[styles.slice, entry === shown[0] && styles.top, isLast && styles.bottom]}>
          {renderRow(entry)}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      renderScrollComponent={ListScroller}
      CellRendererComponent={ListCell}
      data={shown}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => place(item)}
      onEndReached={() => setGrown({ view, rows: Math.max(rows, shown.length * 2) })}
      onEndReachedThreshold={2}
      // Anchoring would hold the old first row in place and hide what a filter puts above it.
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header && <View style={styles.row}>{header}</View>}
      ListFooterComponent={footer && <View style={styles.row}>{footer}</View>}
      ListEmptyComponent={<View style={styles.row}>{empty}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.between },
  row: { ...centredColumn, paddingHorizontal: space.gutter, paddingBottom: space.between },
  touching: { paddingBottom: 0 },
  slice: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  bottom: { borderBottomLeftRadius: corner.card, borderBottomRightRadius: corner.card },
});
