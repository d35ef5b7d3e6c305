import { QrCode, UtensilsCrossed, WifiOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { useMenu } from './data/live';
import { useOnline } from './data/table';
import { TablePage } from './TablePage';
import { text } from './text/guest';
import { Empty } from './ui/Empty';

export function App(): ReactElement {
  const { menu, refusal } = useMenu();
  const online = useOnline();
  if (menu) return <TablePage menu={menu} />;
  return (
    <main>
      {refusal && <Empty icon={QrCode} title={text.page.refused} detail={refusal.message} />}
      {!refusal && online && <Empty icon={UtensilsCrossed} title={text.page.loading} />}
      {!refusal && !online && (
        <Empty icon={WifiOff} title={text.page.unreachable} detail={text.page.unreachableDetail} />
      )}
    </main>
  );
}
