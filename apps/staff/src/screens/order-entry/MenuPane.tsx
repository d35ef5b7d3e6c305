import type { Menu, MenuItem } from '@garson/contract';
import { foldText, groupBy, searchFor } from '@garson/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { orderText } from '../../text/order';
import {
  Chip,
  ChipBar,
  EmptyState,
  ErrorState,
  inRows,
  LoadingState,
  makeStyles,
  Row,
  SearchField,
  space,
} from '../../ui';
import { TileRow } from './ItemTile';
import type { MenuState } from './useMenu';
import type { Picker } from './usePicker';

const TILE_WIDTH = 168;
const CATEGORY_COLUMN = 176;
const COLUMN_FROM = CATEGORY_COLUMN + 3 * TILE_WIDTH;

interface Props {
  state: MenuState;
  picker: Picker;
  width: number;
}

export const MenuPane = memo(function MenuPane({ state, picker, width }: Props): ReactElement {
  const { menu, bestSellers, error, retry } = state;
  if (!menu && error) return <ErrorState message={error} onRetry={retry} />;
  if (!menu) return <LoadingState />;
  if (menu.items.length === 0) {
    return <EmptyState icon={BookOpen} title={orderText.emptyMenu} detail={orderText.emptyMenuDetail} />;
  }
  return <Pages menu={menu} bestSellers={bestSellers} picker={picker} width={width} />;
});

function pagesOf(menu: Menu, bestSellers: MenuItem[]): { id: string; name: string; items: MenuItem[] }[] {
  const byCategory = groupBy(menu.items, (item) => item.categoryId);
  return [
    { id: 'best', name: orderText.bestSellers, items: bestSellers },
    ...menu.categories.map((category) => ({ ...category, items: byCategory.get(category.id) ?? [] })),
  ].filter(({ items }) => items.length > 0);
}

type PagesProps = Omit<Props, 'state'> & { menu: Menu; bestSellers: MenuItem[] };

function Pages({ menu, bestSellers, picker, width }: PagesProps): ReactElement {
  const styles = useStyles();
  const pages = useMemo(() => pagesOf(menu, bestSellers), [menu, bestSellers]);
  const [pageId, setPageId] = useState(pages[0]?.id);
  const [search, setSearch] = useState('');

  const searching = search.trim() !== '';
  const index = useMemo(
    () => (searching ? menu.items.map((item) => ({ item, folded: foldText(item.name) })) : []),
    [menu, searching],
  );
  const page = searching ? undefined : (pages.find(({ id }) => id === pageId) ?? pages[0]);
  const sideways = width < COLUMN_FROM;
  const columns = Math.max(2, Math.floor((sideways ? width : width - CATEGORY_COLUMN) / TILE_WIDTH));
  const rows = useMemo(() => {
    const matches = searchFor(search);
    return inRows(page?.items ?? index.filter(({ folded }) => matches(folded)).map(({ item }) => item), columns);
  }, [page, index, search, columns]);

  const open = (id: string): void => {
    setPageId(id);
    setSearch('');
  };

  return (
    <View style={styles.fill}>
      <View style={[styles.search, !sideways && styles.ruled]}>
        <SearchField label={orderText.search} value={search} onChange={setSearch} />
      </View>
      {sideways && (
        <ChipBar>
          {pages.map(({ id, name }) => (
            <Chip key={id} label={name} selected={id === page?.id} onPress={() => open(id)} />
          ))}
        </ChipBar>
      )}
      <View style={styles.body}>
        {!sideways && (
          <ScrollView style={styles.categories} keyboardShouldPersistTaps="handled">
            {pages.map(({ id, name }) => (
              <Row
                key={id}
                role="radio"
                title={name}
                tone={id === page?.id ? 'carbon' : undefined}
                checked={id === page?.id}
                onPress={() => open(id)}
              />
            ))}
          </ScrollView>
        )}
        <FlatList
          key={page?.id}
          data={rows}
          style={styles.fill}
          contentContainerStyle={styles.grid}
          initialNumToRender={8}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item: items }) => <TileRow items={items} columns={columns} picker={picker} />}
          ListEmptyComponent={<EmptyState icon={Search} title={orderText.noMatch} detail={orderText.noMatchDetail} />}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  search: { paddingHorizontal: space.gutter, paddingTop: space.sm, backgroundColor: colors.paper },
  ruled: { paddingBottom: space.sm, borderBottomWidth: 1, borderColor: colors.rule },
  body: { flex: 1, flexDirection: 'row' },
  categories: {
    width: CATEGORY_COLUMN,
    flexGrow: 0,
    backgroundColor: colors.paper,
    borderRightWidth: 1,
    borderColor: colors.edge,
  },
  grid: { flexGrow: 1 },
}));
