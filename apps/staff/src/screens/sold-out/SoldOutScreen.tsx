import type { MenuItem } from '@garson/contract';
import { foldText, searchFor } from '@garson/domain';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useLive } from '../../data/useLive';
import { useOfflineReason } from '../../data/useOfflineReason';
import { useBack } from '../../navigation/useBack';
import { useSession } from '../../session/useSession';
import { kitchenText } from '../../text/kitchen';
import { NotLoaded } from '../../till/NotLoaded';
import { Badge, Banner, Chip, ChipBar, EmptyState, Row, Screen, useToast } from '../../ui';
import { SearchList } from '../../ui/SearchList';
import { Dark } from '../kitchen/Dark';
import { useTableCommand } from '../table/useTableCommand';

const text = kitchenText.soldOut;

interface Group {
  id: string;
  name: string;
  holds: (item: MenuItem) => boolean;
}

const ALL: Group = { id: 'all', name: text.all, holds: () => true };

export function SoldOutScreen(): ReactElement {
  return (
    <Dark>
      <SoldOutList />
    </Dark>
  );
}

function SoldOutList(): ReactElement {
  const toast = useToast();
  const offline = useOfflineReason();
  const menu = useLive('menu.get', { branchId: useSession().branch.id });
  const command = useTableCommand('items.setSoldOut');
  const [search, setSearch] = useState('');
  const [groupId, setGroupId] = useState(ALL.id);
  const { items = [], categories = [] } = menu.data ?? {};

  const groups: Group[] = [
    ALL,
    { id: 'soldOut', name: text.only(items.filter(({ soldOut }) => soldOut).length), holds: ({ soldOut }) => soldOut },
    ...categories.map(({ id, name }): Group => ({ id, name, holds: ({ categoryId }) => categoryId === id })),
  ];
  // A search looks through the whole menu.
  const group = (search.trim() ? undefined : groups.find(({ id }) => id === groupId)) ?? ALL;
  const matches = searchFor(search);

  const toggle = async ({ id: itemId, name, soldOut }: MenuItem): Promise<void> => {
    if (!(await command.run({ itemId, soldOut: !soldOut }))) return;
    toast({ message: text.marked(name, !soldOut), onUndo: () => void command.run({ itemId, soldOut }) });
  };

  return (
    <Screen
      title={text.title}
      subtitle={text.hint}
      onBack={useBack()}
      banner={
        <>
          {offline && <Banner tone="waiting" title={offline} />}
          <ChipBar>
            {groups.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                selected={id === group.id}
                onPress={() => {
                  setSearch('');
                  setGroupId(id);
                }}
              />
            ))}
          </ChipBar>
        </>
      }
    >
      <SearchList
        label={text.search}
        search={search}
        onSearch={setSearch}
        items={items.filter((item) => group.holds(item) && matches(foldText(item.name)))}
        empty={
          menu.data ? (
            <EmptyState icon={Search} title={text.none} detail={text.noneDetail} />
          ) : (
            <NotLoaded remote={menu} />
          )
        }
        renderItem={(item) => (
          <Row
            role="switch"
            checked={item.soldOut}
            title={item.name}
            accessibilityLabel={text.marked(item.name, true)}
            trailing={<Badge label={item.soldOut ? text.off : text.on} tone={item.soldOut ? 'danger' : 'free'} />}
            tone={item.soldOut ? 'danger' : undefined}
            disabled={offline !== undefined}
            onPress={() => void toggle(item)}
          />
        )}
      />
    </Screen>
  );
}
