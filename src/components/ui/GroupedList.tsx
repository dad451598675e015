import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';

import { commonStyles } from './commonStyles';
import { ListCell } from './ListCell';
import { Caption } from './Section';

interface Group<T> {
  caption?: string;
  items: T[];
}

type Cell<T> = { key: string } & (
  { caption: string } | { item: T; isFirst: boolean; isLast: boolean }
);

interface Props<T> extends Pick<
  FlashListProps<T>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'refreshControl'
> {
  groups: Group<T>[];
  keyOf: (item: T) => string;
  renderRow: (item: T) => ReactElement;
  /** The filter's text. A new one starts from the top, where its best match is. */
  query: string;
}

function cellsOf<T>({ caption, items }: Group<T>, keyOf: (item: T) => string): Cell<T>[] {
  const rows = items.map((item, position) => ({
    key: keyOf(item),
    item,
    isFirst: position === 0,
    isLast: position === items.length - 1,
  }));
  return caption ? [{ key: caption, caption }, ...rows] : rows;
}

/** FlashList throws when a row reports its size just after the filter has removed it. */
function CellFrame({ onLayout, ...rest }: ViewProps): ReactElement {
  function reportSize(event: LayoutChangeEvent): void {
    try {
      if (onLayout) onLayout(event);
    } catch (error) {
      if (!String(error).includes('index out of bounds')) throw error;
    }
  }
  return <View {...rest} onLayout={reportSize} />;
}

/** A long list that looks like a stack of sections, but draws only the rows in view. */
export function GroupedList<T>({
  groups,
  keyOf,
  renderRow,
  query,
  ...rest
}: Props<T>): ReactElement {
  const list = useRef<FlashListRef<Cell<T>>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const renderCell = ({ item: cell }: { item: Cell<T> }): ReactElement =>
    'caption' in cell ? (
      <View style={commonStyles.stack}>
        <Caption>{cell.caption}</Caption>
      </View>
    ) : (
      <ListCell isFirst={cell.isFirst} isLast={cell.isLast} style={cell.isLast && styles.last}>
        {renderRow(cell.item)}
      </ListCell>
    );

  return (
    <FlashList
      ref={list}
      data={groups.flatMap((group) => cellsOf(group, keyOf))}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => ('caption' in cell ? 'caption' : 'row')}
      renderItem={renderCell}
      CellRendererComponent={CellFrame}
      // It would hold on to a row that the filter has moved.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      drawDistance={100}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  last: { marginBottom: space.gap },
});
