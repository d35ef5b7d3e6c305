import { Tabs } from '@mantine/core';
import type { ReactElement } from 'react';
import { useRead } from '../../data/useRead';
import { useSession } from '../../session/useSession';
import { qrMenuText as text } from '../../text/qr-menu';
import { Page } from '../../ui/Page';
import { Waiting } from '../../ui/Waiting';
import { Ordering } from './Ordering';
import { PriceList } from './PriceList';
import { TableCards } from './TableCards';

export function QrMenuPage(): ReactElement {
  const query = useRead('tables.qrCards', { branchId: useSession().branch.id });
  const { data } = query;
  return (
    <Page title={text.title} intro={text.intro}>
      <Waiting query={query} />
      {data && (
        <>
          <Ordering isOn={data.qrOrdering} />
          <Tabs defaultValue="cards" keepMounted={false}>
            <div data-screen-only>
              <Tabs.List mb={16}>
                <Tabs.Tab value="cards" h={44} fz="md">
                  {text.cards.tab}
                </Tabs.Tab>
                <Tabs.Tab value="prices" h={44} fz="md">
                  {text.prices.tab}
                </Tabs.Tab>
              </Tabs.List>
            </div>
            <Tabs.Panel value="cards">
              <TableCards publicUrl={data.publicUrl} cards={data.cards} />
            </Tabs.Panel>
            <Tabs.Panel value="prices">
              <PriceList />
            </Tabs.Panel>
          </Tabs>
        </>
      )}
    </Page>
  );
}
