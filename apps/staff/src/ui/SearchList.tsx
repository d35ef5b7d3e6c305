import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SearchField } from './SearchField';
import { Stack } from './Stack';
import { size, space } from './tokens';

interface Props<Item> {
  label: string;
  search: string;
  onSearch: (search: string) => void;
  /** Already filtered. */
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
}

/** A search box over a long list, in one column that stays narrow on a tablet. */
export function SearchList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { label, search, onSearch, items, renderItem, empty } = props;
  return (
    <>
      <Stack style={[styles.column, styles.search]}>
        <SearchField label={label} value={search} onChange={onSearch} />
      </Stack>
      <FlatList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderItem(item)}
        ListEmptyComponent={empty}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.list]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  search: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  list: { flexGrow: 1 },
});
