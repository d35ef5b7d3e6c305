import type { MenuItem } from '@garson/contract';
import { ALLERGEN_NAMES } from '@garson/domain';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { orderText } from '../../text/order';
import { Banner } from '../../ui';

const text = orderText.facts;

/** What a guest may ask about an item. Allergens that nobody entered are never shown as none. */
export function ItemFacts({ item }: { item: MenuItem }): ReactElement {
  const detail = [
    item.alcohol && text.alcohol,
    item.pork && text.pork,
    item.calories !== null && text.calories(item.calories),
    item.ingredients && text.ingredients(item.ingredients),
  ]
    .filter(Boolean)
    .join(' · ');
  if (item.allergens === null) return <Banner tone="free" icon={Info} title={text.unknownAllergens} detail={detail} />;
  if (item.allergens.length === 0) return <Banner tone="free" icon={Check} title={text.noAllergens} detail={detail} />;
  const names = item.allergens.map((allergen) => ALLERGEN_NAMES[allergen]);
  return <Banner tone="waiting" icon={TriangleAlert} title={text.allergens(names)} detail={detail} />;
}
