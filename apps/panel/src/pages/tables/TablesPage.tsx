import type { ReactElement } from 'react';
import { tablesText as text } from '../../text/premises';
import { Page } from '../../ui/Page';
import { Layout } from './Layout';

export function TablesPage(): ReactElement {
  return (
    <Page title={text.title} intro={text.intro}>
      <Layout />
    </Page>
  );
}
