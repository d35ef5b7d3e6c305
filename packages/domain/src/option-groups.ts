import { formatAmount } from './amount-text';
import { LIMITS } from './limits';
import { type Kurus, sum } from './money';
import { foldText } from './turkish';

/** An option group as its owner writes it, before it has ids. */
export interface GroupDraft {
  name: string;
  min: number;
  max: number;
  options: readonly { name: string; priceDelta: Kurus }[];
}

function repeatedName(named: readonly { name: string }[]): string | undefined {
  const keys = named.map(({ name }) => foldText(name));
  return named.find(({ name }, index) => keys.indexOf(foldText(name)) < index)?.name;
}

/** Why nobody could choose from this group, or null. */
export function groupProblem({ name, min, max, options }: GroupDraft): string | null {
  if (options.length === 0) return `“${name}” grubunda hiç seçenek yok.`;
  if (max < 1) return `“${name}” grubunda en çok seçim sayısı 1’den küçük olamaz.`;
  if (min > max) return `“${name}” grubunda en az seçim (${min}), en çok seçimden (${max}) büyük olamaz.`;
  if (min > options.length) {
    return `“${name}” grubunda en az ${min} seçim isteniyor, ama ${options.length} seçenek var.`;
  }
  const twin = repeatedName(options);
  return twin === undefined ? null : `“${name}” grubunda “${twin}” iki kez yazılmış.`;
}

/** The choices that cost least: the cheapest that the group demands, and every further one that takes money off. */
function cheapestOf({ min, max, options }: GroupDraft): GroupDraft['options'] {
  return [...options]
    .sort((a, b) => a.priceDelta - b.priceDelta)
    .filter(({ priceDelta }, index) => index < min || (index < max && priceDelta < 0));
}

/** Why an item at this price could not be ordered in every way that its groups allow, or null. */
export function optionsProblem(price: Kurus, groups: readonly GroupDraft[]): string | null {
  const problem = groups.map(groupProblem).find(Boolean);
  if (problem) return problem;
  if (groups.length > LIMITS.groupsPerItem) return `Bir üründe en çok ${LIMITS.groupsPerItem} seçenek grubu olabilir.`;
  const twin = repeatedName(groups);
  if (twin !== undefined) return `“${twin}” adında iki seçenek grubu var.`;
  if (groups.reduce((required, { min }) => required + min, 0) > LIMITS.optionsPerLine) {
    return `Bir üründe toplam en çok ${LIMITS.optionsPerLine} seçim zorunlu olabilir.`;
  }

  const cheapest = groups.flatMap(cheapestOf);
  const lowest = sum([price, ...cheapest.map(({ priceDelta }) => priceDelta)]);
  if (lowest >= 0) return null;
  const names = cheapest.filter(({ priceDelta }) => priceDelta < 0).map(({ name }) => `“${name}”`);
  return `${names.join(', ')} seçilince fiyat sıfırın altına düşüyor: ${formatAmount(lowest)}.`;
}
