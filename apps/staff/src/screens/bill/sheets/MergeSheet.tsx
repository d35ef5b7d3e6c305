import { compareText } from '@garson/domain';
import Merge from 'lucide-react-native/icons/merge';
import { type ReactElement, useState } from 'react';
import { useCommand } from '../../../data/useCommand';
import { useLive } from '../../../data/useLive';
import { useSession } from '../../../session/useSession';
import { billText } from '../../../text/bill';
import { searchBills } from '../../../till/billSearch';
import { CommandSheet } from '../../../till/CommandSheet';
import { NotLoaded } from '../../../till/NotLoaded';
import { Amount, ChoiceRow, EmptyState, SEARCH_FROM, SearchField, Stack } from '../../../ui';
import type { BillSheetProps } from './billSheet';

const text = billText.merge;

export function MergeSheet({ bill, onDone, onClose }: BillSheetProps): ReactElement {
  const command = useCommand('bills.merge');
  const open = useLive('bills.open', { branchId: useSession().branch.id });
  const [search, setSearch] = useState('');
  const [chosenId, setChosenId] = useState<string>();
  const sameTable = ({ visitId }: { visitId: string }): boolean => visitId === bill.visitId;
  const others = open.data?.bills.filter(({ id }) => id !== bill.id) ?? [];
  const offered = searchBills(others, search).sort(
    (a, b) => Number(sameTable(b)) - Number(sameTable(a)) || compareText(a.tableLabel, b.tableLabel),
  );
  const chosen = offered.find(({ id }) => id === chosenId);

  const submit = async (): Promise<void> => {
    const result = chosen && (await command.run({ billId: bill.id, intoBillId: chosen.id }));
    if (result) onDone(result.bill);
  };

  return (
    <CommandSheet
      title={text.title}
      subtitle={text.hint}
      command={command}
      confirm={{ label: chosen ? text.confirm(chosen.tableLabel) : text.choose, disabled: !chosen, onPress: submit }}
      onClose={onClose}
    >
      {(others.length >= SEARCH_FROM || search !== '') && (
        <Stack padded>
          <SearchField label={text.search} value={search} onChange={setSearch} />
        </Stack>
      )}
      {!open.data && <NotLoaded remote={open} />}
      {open.data && offered.length === 0 && <EmptyState icon={Merge} title={text.none} />}
      {offered.map((other) => (
        <ChoiceRow
          key={other.id}
          title={other.tableLabel}
          subtitle={[billText.numbered(other.number), sameTable(other) && text.sameTable].filter(Boolean).join(' · ')}
          trailing={<Amount value={other.total} />}
          checked={other === chosen}
          onPress={() => setChosenId(other.id)}
        />
      ))}
    </CommandSheet>
  );
}
