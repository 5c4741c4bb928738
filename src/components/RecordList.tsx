import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/measures';

import { centredColumn } from './layout';
import { ListScroller } from './listScroller';

/** FlashList lays out every entry it is given, so it gets more only as the user nears the end. */
const FIRST_ROWS = 40;

const NO_ANCHORING = { disabled: true };

export interface RecordListProps<Entry> {
  entries: readonly Entry[];
  renderRow: (entry: Entry) => ReactElement;
  /** Names the search and filter in force. When it changes, the list starts again from the top. */
  view?: string;
  header?: ReactElement;
  empty: ReactElement;
}

export function RecordList<Entry extends { id: string }>(
  props: RecordListProps<Entry>,
): ReactElement {
  const { entries, renderRow, view = '', header, empty } = props;
  const list = useRef<FlashListRef<Entry>>(null);
  const [grown, setGrown] = useState({ view, rows: FIRST_ROWS });
  const rows = grown.view === view ? grown.rows : FIRST_ROWS;
  const shown = useMemo(() => entries.slice(0, rows), [entries, rows]);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view]);

  return (
    <FlashList
      ref={list}
      renderScrollComponent={ListScroller}
      data={shown}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      onEndReached={() => setGrown({ view, rows: Math.max(rows, shown.length * 2) })}
      onEndReachedThreshold={2}
      // Anchoring would hold the old first row in place and hide what a filter puts above it.
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header && <View style={styles.row}>{header}</View>}
      ListEmptyComponent={<View style={styles.row}>{empty}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.between },
  row: { ...centredColumn, paddingHorizontal: space.gutter, paddingBottom: space.between },
});
