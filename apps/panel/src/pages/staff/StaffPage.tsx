import type { ReactElement } from 'react';
import { accountsText } from '../../text/accounts';
import { Page } from '../../ui/Page';
import { StaffList } from './StaffList';

export function StaffPage(): ReactElement {
  return (
    <Page title={accountsText.staff.title} intro={accountsText.staff.intro}>
      <StaffList />
    </Page>
  );
}
