import { type ReactElement, useState } from 'react';
import { Router } from 'wouter';
import { ServerProvider } from './data/ServerProvider';
import { SessionProvider } from './session/SessionProvider';
import { SignIn } from './session/SignIn';
import { useToken } from './session/useToken';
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
            <Shell />
          </SessionProvider>
        ) : (
          <SignIn notice={notice} />
        )}
      </ServerProvider>
    </Router>
  );
}
