import type { Menu, MenuItem } from '@garson/contract';
import type { ReactElement } from 'react';
import { useCommand } from '../../data/useCommand';
import { useSession } from '../../session/useSession';
import { menuText as text } from '../../text/menu';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { CategoryDialog } from './CategoryDialog';
import { CopyMenuDialog } from './CopyMenuDialog';
import { ItemDialog } from './editor/ItemDialog';
import { OrderDialog } from './OrderDialog';
import { PricesDialog } from './prices/PricesDialog';
import { SpreadGroupDialog } from './SpreadGroupDialog';

export type Category = Menu['categories'][number];

/** What somebody has set out to do with the menu. Without its item or category, a form adds a new one. */
export type MenuTask =
  | { kind: 'item'; item?: MenuItem; categoryId?: string }
  | { kind: 'category'; category?: Category }
  | { kind: 'orderItems'; category: Category }
  | { kind: 'removeCategory'; category: Category; itemCount: number }
  | { kind: 'orderCategories' | 'prices' | 'spreadGroup' | 'copy' };

export function MenuDialog({ task, menu, onClose }: { task: MenuTask; menu: Menu; onClose(): void }): ReactElement {
  const branchId = useSession().branch.id;
  const orderItems = useCommand('items.reorder');
  const orderCategories = useCommand('categories.reorder');

  switch (task.kind) {
    case 'item':
      return <ItemDialog menu={menu} item={task.item} categoryId={task.categoryId} onClose={onClose} />;
    case 'category':
      return <CategoryDialog category={task.category} onClose={onClose} />;
    case 'orderItems':
      return (
        <OrderDialog
          title={`${text.order.items}: ${task.category.name}`}
          entries={menu.items.filter(({ categoryId }) => categoryId === task.category.id)}
          command={orderItems}
          onSave={(itemIds) => orderItems.mutate({ categoryId: task.category.id, itemIds }, { onSuccess: onClose })}
          onClose={onClose}
        />
      );
    case 'orderCategories':
      return (
        <OrderDialog
          title={text.order.categories}
          entries={menu.categories}
          command={orderCategories}
          onSave={(categoryIds) => orderCategories.mutate({ branchId, categoryIds }, { onSuccess: onClose })}
          onClose={onClose}
        />
      );
    case 'removeCategory':
      return (
        <ConfirmDialog
          title={text.category.remove}
          warning={text.category.removeWarning(task.category.name, task.itemCount)}
          command="categories.remove"
          input={{ categoryId: task.category.id, withItems: task.itemCount > 0 }}
          onClose={onClose}
        />
      );
    case 'prices':
      return <PricesDialog menu={menu} onClose={onClose} />;
    case 'spreadGroup':
      return <SpreadGroupDialog menu={menu} onClose={onClose} />;
    case 'copy':
      return <CopyMenuDialog branchId={branchId} onClose={onClose} />;
  }
}
