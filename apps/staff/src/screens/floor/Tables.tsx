import type { Floor } from '@garson/contract';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';
import type { Place } from '../../cart/place';
import { useSession } from '../../session/useSession';
import { commonText } from '../../text/common';
import { floorText } from '../../text/floor';
import { Button, Chip, ChipBar, EmptyState, IconButton, makeStyles, SearchField, Stack, space } from '../../ui';
import { FloorGrid } from './FloorGrid';
import { ALL, BY_STATE, byGroup, byName, byWaiter, filtered, isLarge } from './filters';
import { groupsOf } from './slips';
import { useUnsent } from './useUnsent';

/** The floor's tiles, under the bar that narrows them down. */
export function Tables({ floor, onOpen }: { floor: Floor; onOpen: (place: Place) => void }): ReactElement {
  const styles = useStyles();
  const { user } = useSession();
  const [chosenId, setChosenId] = useState(ALL.id);
  const [search, setSearch] = useState<string>();
  const unsent = useUnsent(floor);
  const groups = groupsOf(floor, unsent);
  const open = useCallback(
    (place: Place) => {
      onOpen(place);
      setSearch(undefined);
    },
    [onOpen],
  );
  if (groups.length === 0) return <EmptyState icon={LayoutGrid} title={floorText.empty} />;

  const large = isLarge(floor.areas);
  const filters = [ALL, byWaiter(user.id, unsent), ...groups.map(byGroup), ...(large ? BY_STATE : [])];
  const chosen = filters.find(({ id }) => id === chosenId);
  // The takeaways' chip leaves with the last of them, and must not take the floor over again with the next.
  if (!chosen) setChosenId(ALL.id);
  const filter = search === undefined ? (chosen ?? ALL) : byName(search);
  const shown = filtered(groups, filter);

  const showAll = (): void => {
    setSearch(undefined);
    setChosenId(ALL.id);
  };

  return (
    <>
      {search === undefined ? (
        <ChipBar leading={large && <IconButton icon={Search} label={floorText.search} onPress={() => setSearch('')} />}>
          {filters.map(({ id, name }) => (
            <Chip key={id} label={name} selected={id === filter.id} onPress={() => setChosenId(id)} />
          ))}
        </ChipBar>
      ) : (
        <View style={styles.search}>
          <Stack grow>
            <SearchField autoFocus label={floorText.search} value={search} onChange={setSearch} />
          </Stack>
          <Button kind="quiet" label={commonText.cancel} onPress={() => setSearch(undefined)} />
        </View>
      )}
      {shown.length === 0 && filter.none ? (
        <EmptyState icon={LayoutGrid} {...filter.none} action={{ label: floorText.showAll, onPress: showAll }} />
      ) : (
        <FloorGrid key={filter.id} groups={shown} unsent={unsent} onOpen={open} />
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.gutter,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    backgroundColor: colors.paper,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
