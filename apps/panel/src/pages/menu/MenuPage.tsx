import type { ReactElement } from 'react';
import { Route, Switch } from 'wouter';
import { useLive } from '../../data/useLive';
import { useSession } from '../../session/useSession';
import { menuText as text } from '../../text/menu';
import { Page } from '../../ui/Page';
import { Waiting } from '../../ui/Waiting';
import { MenuFilePage } from '../menu-file/MenuFilePage';
import { MenuEditor } from './MenuEditor';

export function MenuPage(): ReactElement {
  const menu = useLive('menu.get', { branchId: useSession().branch.id });
  return (
    <Switch>
      <Route path="/aktar" component={MenuFilePage} />
      <Route>
        {menu.data ? (
          <MenuEditor menu={menu.data} />
        ) : (
          <Page title={text.title}>
            <Waiting query={menu} />
          </Page>
        )}
      </Route>
    </Switch>
  );
}
