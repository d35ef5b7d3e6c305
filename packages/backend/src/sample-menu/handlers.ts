import { Refusal } from '@garson/domain';
import { insertMenu } from '../business/insert-branch';
import { audit } from '../core/audit';
import type { Handlers } from '../core/context';
import { insertMissing, listed, matchNames } from '../menu/listed';

export const sampleMenuHandlers = {
  async 'menu.addSample'(context, { withAlcohol = false }) {
    if ((await listed(context, 'categories')).length > 0)
      throw new Refusal('menuNotEmpty', 'Örnek menü yalnızca boş bir menüye eklenebilir.');

    // One kitchen and a bar: a new restaurant has fewer screens than the sample has stations.
    const kitchen = (await listed(context, 'stations'))[0]?.name ?? 'Mutfak';
    const stations = await matchNames(context, 'stations', [kitchen, 'Bar'], context.newId);
    await insertMissing(context.db, { ids: new Map(), missing: [] }, stations);

    const { MENU } = await import('./index');
    const categories = MENU.filter(({ serving }) => withAlcohol || serving !== 'alcohol').map((section) => ({
      name: section.name,
      // Allergens and calories are left out: guests would read them as this kitchen's own declaration.
      items: section.dishes.map(({ name, price, description, optionGroups, bottled }) => ({
        name,
        price,
        description,
        optionGroups,
        alcohol: section.serving === 'alcohol',
        station: bottled ? undefined : section.station === 'Bar' ? 'Bar' : kitchen,
      })),
    }));
    await insertMenu(context, context.branch.id, { categories }, stations.ids);
    const itemCount = categories.flatMap(({ items }) => items).length;
    await audit(context, { action: 'menuChanged', detail: `Örnek menü eklendi: ${itemCount} ürün` });
    return { itemCount };
  },
} satisfies Partial<Handlers>;
