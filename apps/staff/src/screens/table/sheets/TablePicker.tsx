import type { FloorTable } from '@garson/contract';
import { foldText, formatAmount, searchFor } from '@garson/domain';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOfflineReason } from '../../../data/useOfflineReason';
import { floorText } from '../../../text/floor';
import { tableText } from '../../../text/table';
import { Banner, Button, Chip, EmptyState, SearchField, Section, Sheet, Stack, space, useTwoPanes } from '../../../ui';
import { isLarge } from '../../floor/filters';
import { useFloor } from '../../floor/useFloor';

interface Props {
  text: { title: string; whereTo: string; none: string; confirm: (label: string) => string };
  offers: (table: FloorTable) => boolean;
  command: { pending: boolean; error: Error | undefined };
  onConfirm: (table: FloorTable) => void;
  onClose: () => void;
}

/** Chooses where a party or its lines go. It asks for a second tap, because the kitchen is told at once. */
export function TablePicker({ text, offers, command, onConfirm, onClose }: Props): ReactElement {
  const offline = useOfflineReason();
  const [chosenId, setChosenId] = useState<string>();
  const [search, setSearch] = useState('');
  const matches = searchFor(search);
  const allAreas = useFloor().data?.areas ?? [];
  const areas = allAreas
    .map((area) => ({
      ...area,
      tables: area.tables.filter((table) => offers(table) && matches(foldText(table.label))),
    }))
    .filter(({ tables }) => tables.length > 0);
  const offered = areas.flatMap(({ tables }) => tables);
  const chosen = offered.find(({ id }) => id === chosenId);
  const columns = useTwoPanes() ? 4 : 3;

  return (
    <Sheet
      title={text.title}
      subtitle={text.whereTo}
      onClose={onClose}
      footer={
        <>
          {command.error && <Banner title={command.error.message} />}
          <Button
            large
            label={chosen ? text.confirm(chosen.label) : tableText.chooseTable}
            disabled={!chosen}
            disabledReason={offline}
            busy={command.pending}
            onPress={() => chosen && onConfirm(chosen)}
          />
        </>
      }
    >
      {isLarge(allAreas) && (
        <Stack style={styles.search}>
          <SearchField label={floorText.search} value={search} onChange={setSearch} />
        </Stack>
      )}
      {areas.length === 0 && <EmptyState icon={LayoutGrid} title={search ? floorText.noMatch : text.none} />}
      {areas.map(({ id, name, tables }) => (
        <Section key={id} title={name}>
          <View style={styles.tables}>
            {tables.map((table) => (
              <View key={table.id} style={[styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` }]}>
                <Chip
                  label={table.label}
                  detail={table.visit ? formatAmount(table.visit.total) : undefined}
                  selected={table === chosen}
                  onPress={() => setChosenId(table.id)}
                  style={styles.table}
                />
              </View>
            ))}
          </View>
        </Section>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingTop: space.md },
  tables: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.md, paddingBottom: space.xs },
  cell: { padding: space.xs },
  table: { flexGrow: 1, paddingHorizontal: space.xs },
});
