import { createApi, newUuid, standardPlatform } from '@garson/client';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './App';
import { Cart } from './cart/cart';
import { browserShelf } from './cart/shelf';
import { TableContext } from './data/table';
import '@fontsource/ibm-plex-sans/400.css';
import '@fontsource/ibm-plex-sans/600.css';
import './ui/base.css';

const tableToken = location.pathname.split('/')[2] ?? '';
const api = createApi({ baseUrl: location.origin, platform: standardPlatform() });
const cart = new Cart({ api, tableToken, shelf: browserShelf(), now: Date.now, newId: newUuid });

// A phone drops the socket while its screen is off. Scanning the code again opens a second tab on the same cart.
document.addEventListener('visibilitychange', () => {
  api.connection.check();
  cart.reread();
});
addEventListener('storage', () => cart.reread());

const root = document.getElementById('root');
if (root) {
  createRoot(root).render(
    <StrictMode>
      <TableContext value={{ api, tableToken, cart }}>
        <App />
      </TableContext>
    </StrictMode>,
  );
}
