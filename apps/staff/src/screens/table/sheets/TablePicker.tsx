import type { FloorTable } from '@garson/contract';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useOfflineReason } from '../../../data/useOfflineReason';
import { floorText } from '../../../text/floor';
import { tableText } from '../../../text/table';
import { Banner, Button, Chip, EmptyState, Section, Sheet, Stack, space } from '../../../ui';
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
  const areas = (useFloor().data?.areas ?? [])
    .map((area) => ({ ...area, tables: area.tables.filter(offers) }))
    .filter(({ tables }) => tables.length > 0);
  const offered = areas.flatMap(({ tables }) => tables);
  const chosen = offered.find(({ id }) => id === chosenId);
  const mixed = offered.some(({ visit }) => visit) && offered.some(({ visit }) => !visit);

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
      {areas.length === 0 && <EmptyState icon={LayoutGrid} title={text.none} />}
      {areas.map(({ id, name, tables }) => (
        <Section key={id} title={name}>
          <Stack row wrap gap="sm" style={styles.tables}>
            {tables.map((table) => (
              <Chip
                key={table.id}
                label={mixed && table.visit ? `${table.label} · ${floorText.states.occupied}` : table.label}
                selected={table === chosen}
                onPress={() => setChosenId(table.id)}
                style={styles.table}
              />
            ))}
          </Stack>
        </Section>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tables: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  table: { minWidth: 76 },
});
