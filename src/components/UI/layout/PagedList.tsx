import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { GUTTER } from '../../../theme/tokens';

type Props<Item> = {
  items: Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  onEndReached: () => void;
  header?: ReactElement;
  empty: ReactElement;
};

/** A virtualised list of cards, for a `fixed` Screen. */
export function PagedList<Item>({
  items,
  keyOf,
  renderItem,
  onEndReached,
  header,
  empty,
}: Props<Item>): ReactElement {
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={onEndReached}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 8, paddingHorizontal: GUTTER, paddingBottom: 8 },
  header: { gap: 12, marginBottom: 4 },
});
