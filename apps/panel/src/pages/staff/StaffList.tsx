import type { Account } from '@garson/contract';
import { barToEditing, ROLE_NAMES } from '@garson/domain';
import { Button, Stack } from '@mantine/core';
import { Pencil, Plus } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useLive } from '../../data/useLive';
import { Sheet } from '../../ledger/Ledger';
import { useSession } from '../../session/useSession';
import { accountsText } from '../../text/accounts';
import { Row, RowAction } from '../../ui/Row';
import { Waiting } from '../../ui/Waiting';
import { AccountDialog } from './AccountDialog';
import { hasDiscountLimit } from './account-form';

const text = accountsText.staff;

/** The staff, with the dialogs that add and edit them. */
export function StaffList(): ReactElement {
  const { user, business } = useSession();
  const query = useLive('users.list', {});
  const [editing, setEditing] = useState<{ account?: Account }>();
  if (!query.data) return <Waiting query={query} />;
  const { users, branches } = query.data;

  function rowOf(account: Account): ReactElement {
    const { id, name, role, username, branchIds, discountLimitPct, hasPin } = account;
    const mayEdit = !barToEditing(user, account);
    const facts = [
      ROLE_NAMES[role],
      username,
      branches.length > 1 &&
        branches.flatMap((branch) => (branchIds.includes(branch.id) ? branch.name : [])).join(', '),
      hasDiscountLimit(role) && text.limit(discountLimitPct),
      !hasPin && text.noPin,
      !mayEdit && text.ownerOnly,
    ];
    return (
      <Row key={id} title={id === user.id ? text.you(name) : name} detail={facts.filter(Boolean).join(' · ')}>
        {mayEdit && <RowAction icon={Pencil} label={text.edit} of={name} onClick={() => setEditing({ account })} />}
      </Row>
    );
  }

  const closed = users.filter(({ active }) => !active);
  return (
    <Stack gap={24}>
      <Sheet title={text.working}>
        <Row detail={text.howToSignIn(business.code)}>
          <Button leftSection={<Plus size={20} />} onClick={() => setEditing({})}>
            {text.add}
          </Button>
        </Row>
        {users.filter(({ active }) => active).map(rowOf)}
      </Sheet>
      {closed.length > 0 && <Sheet title={text.closed}>{closed.map(rowOf)}</Sheet>}
      {editing && <AccountDialog account={editing.account} branches={branches} onClose={() => setEditing(undefined)} />}
    </Stack>
  );
}
