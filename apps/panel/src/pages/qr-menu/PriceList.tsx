import type { MenuItem } from '@garson/contract';
import { ALLERGEN_NAMES, businessDateOf, formatAmount, formatDate, groupBy, MINUTE_MS } from '@garson/domain';
import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useServerNow } from '../../data/api';
import { useLive } from '../../data/useLive';
import { useSession } from '../../session/useSession';
import { qrMenuText } from '../../text/qr-menu';
import { Waiting } from '../../ui/Waiting';
import { PrintBar } from './PrintBar';
import classes from './qr-menu.module.css';

const text = qrMenuText.prices;

function describeAllergens({ allergens }: MenuItem): string {
  if (allergens === null) return text.allergensNotEntered;
  if (allergens.length === 0) return text.noAllergens;
  return text.allergens(allergens.map((allergen) => ALLERGEN_NAMES[allergen]).join(', '));
}

function Entry({ item }: { item: MenuItem }): ReactElement {
  const declarations = [
    describeAllergens(item),
    item.alcohol && text.alcohol,
    item.pork && text.pork,
    item.calories !== null && text.kcal(item.calories),
    item.ingredients && text.ingredients(item.ingredients),
  ];
  const pricedOptions = item.optionGroups
    .flatMap(({ options }) => options)
    .filter(({ priceDelta }) => priceDelta !== 0)
    .map(({ name, priceDelta }) => `${name} ${priceDelta > 0 ? '+' : ''}${formatAmount(priceDelta)}`);
  return (
    <li>
      <p className={classes.price}>
        <span>{item.name}</span> <span>{formatAmount(item.price)}</span>
      </p>
      {pricedOptions.length > 0 && <small>{pricedOptions.join(' · ')}</small>}
      <small>{declarations.filter(Boolean).join(' · ')}</small>
    </li>
  );
}

/** Every price that a guest may be charged, with what a menu must declare. What is sold out today stays on it. */
export function PriceList(): ReactElement {
  const { business, branch } = useSession();
  const menu = useLive('menu.get', { branchId: branch.id });
  const today = businessDateOf(useServerNow(MINUTE_MS), business.utcOffsetMinutes, 0);
  if (!menu.data) return <Waiting query={menu} />;
  if (menu.data.items.length === 0) return <Text c="dimmed">{text.none}</Text>;

  const itemsByCategory = groupBy(menu.data.items, ({ categoryId }) => categoryId);
  return (
    <>
      <PrintBar hint={text.hint} label={text.print} onPrint={() => print()} />
      <article className={classes.list} aria-label={text.tab}>
        <h2>{business.name}</h2>
        <p>{text.heading(branch.name, formatDate(today))}</p>
        <p>{text.vat}</p>
        <div className={classes.columns}>
          {menu.data.categories
            .filter(({ id }) => itemsByCategory.has(id))
            .map(({ id, name }) => (
              <section key={id}>
                <h3>{name}</h3>
                <ul>
                  {itemsByCategory.get(id)?.map((item) => (
                    <Entry key={item.id} item={item} />
                  ))}
                </ul>
              </section>
            ))}
        </div>
      </article>
    </>
  );
}
