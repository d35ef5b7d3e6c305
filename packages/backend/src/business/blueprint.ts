import type { Allergen, Role } from '@garson/domain';

/** A business to set up in one go: a first run, the demo, a test. Amounts are kuruş. */
export interface BusinessBlueprint {
  code: string;
  name: string;
  timezone?: string;
  branches: readonly BranchBlueprint[];
  users: readonly UserBlueprint[];
}

export interface BranchBlueprint {
  name: string;
  areas?: readonly { name: string; tables: readonly string[] }[];
  stations?: readonly { name: string; hasScreen?: boolean }[];
  categories?: readonly { name: string; items: readonly ItemBlueprint[] }[];
}

export interface ItemBlueprint {
  name: string;
  price: number;
  /** The name of one of the branch's stations. Without one, the item skips the kitchen. */
  station?: string | undefined;
  vatRate?: number;
  description?: string;
  alcohol?: boolean;
  pork?: boolean;
  allergens?: readonly Allergen[];
  ingredients?: string;
  calories?: number;
  optionGroups?: readonly {
    name: string;
    min: number;
    max: number;
    options: readonly { name: string; priceDelta: number }[];
  }[];
}

export interface UserBlueprint {
  username: string;
  name: string;
  role: Role;
  password: string;
  pin?: string;
  discountLimitPct?: number;
  /** The names of their branches; the first branch if left out. */
  branches?: readonly string[];
}
