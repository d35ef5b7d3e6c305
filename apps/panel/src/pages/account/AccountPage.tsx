import { ROLE_NAMES } from '@garson/domain';
import { Button } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useLive } from '../../data/useLive';
import { Sheet } from '../../ledger/Ledger';
import { useSession } from '../../session/useSession';
import { accountsText } from '../../text/accounts';
import { Page } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { SecretDialog } from './SecretDialog';

const text = accountsText.own;

export function AccountPage(): ReactElement {
  const { user, business, branch, branches } = useSession();
  const colleagues = useLive('session.colleagues', { branchId: branch.id }).data?.users;
  const lacksPin = colleagues?.some(({ id, hasPin }) => id === user.id && !hasPin);
  const [changing, setChanging] = useState<'password' | 'pin'>();

  const titles = { password: text.changePassword, pin: lacksPin ? text.setPin : text.changePin };
  const button = (secret: 'password' | 'pin'): ReactElement => (
    <Button variant="default" onClick={() => setChanging(secret)}>
      {titles[secret]}
    </Button>
  );
  return (
    <Page title={text.title}>
      <Sheet title={text.details}>
        <Row title={user.name} detail={`${ROLE_NAMES[user.role]} · ${branches.map(({ name }) => name).join(', ')}`} />
        <Row title={user.username} detail={text.username} />
        <Row title={business.code} detail={text.businessCode} />
      </Sheet>
      <Sheet title={text.secrets}>
        <Row title={text.password} detail={text.passwordDetail}>
          {button('password')}
        </Row>
        <Row title={text.pin} detail={lacksPin ? text.pinUnset : text.pinSet}>
          {button('pin')}
        </Row>
      </Sheet>
      {changing && <SecretDialog secret={changing} title={titles[changing]} onClose={() => setChanging(undefined)} />}
    </Page>
  );
}
