import { type ReactElement, useState } from 'react';
import { Route, Router, Switch } from 'wouter';
import { ServerProvider } from './data/ServerProvider';
import { Entrance } from './guide/Entrance';
import { Guide } from './guide/Guide';
import { SessionProvider } from './session/SessionProvider';
import { useToken } from './session/useToken';
import { PageBoundary } from './shell/PageBoundary';
import { Shell } from './shell/Shell';

export function Panel(): ReactElement {
  const { token, forget } = useToken();
  const [notice, setNotice] = useState<string>();
  if (token && notice) setNotice(undefined);
  return (
    <Router base="/panel">
      <ServerProvider
        key={token}
        token={token}
        onSignedOut={({ message }) => {
          forget();
          setNotice(message);
        }}
      >
        {token ? (
          <SessionProvider>
            <Switch>
              <Route path="/kurulum" nest>
                <PageBoundary>
                  <Guide />
                </PageBoundary>
              </Route>
              <Route>
                <Shell />
              </Route>
            </Switch>
          </SessionProvider>
        ) : (
          <Entrance notice={notice} />
        )}
      </ServerProvider>
    </Router>
  );
}
