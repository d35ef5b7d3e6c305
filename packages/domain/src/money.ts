declare const brand: unique symbol;

/** A whole number of kuruş. Every amount in the system is one. */
export type Kurus = number & { readonly [brand]: 'Kurus' };

function isKurus(value: number): value is Kurus {
  return Number.isSafeInteger(value);
}

export function kurus(value: number): Kurus {
  // Adding 0 turns -0 into 0, which would otherwise print with a sign.
  const amount = value + 0;
  if (!isKurus(amount)) throw new RangeError(`Not a whole number of kuruş: ${value}`);
  return amount;
}

export const ZERO: Kurus = kurus(0);

export function sum(amounts: readonly Kurus[]): Kurus {
  return kurus(amounts.reduce((total, amount) => total + amount, 0));
}

export function minus(amount: Kurus, taken: Kurus): Kurus {
  return kurus(amount - taken);
}

export function times(amount: Kurus, qty: number): Kurus {
  return kurus(amount * qty);
}

export function least(a: Kurus, b: Kurus): Kurus {
  return a < b ? a : b;
}

/** `amount × numerator ÷ denominator`, rounded half up. BigInt keeps a large product exact. */
export function fraction(amount: Kurus, numerator: number, denominator: number): Kurus {
  const doubled = 2n * BigInt(Math.abs(amount)) * BigInt(numerator);
  return kurus(Math.sign(amount) * Number((doubled + BigInt(denominator)) / (2n * BigInt(denominator))));
}

/** Shares an amount in proportion to the weights by largest remainder, so that the shares add up to it. */
export function share(amount: Kurus, weights: readonly number[]): Kurus[] {
  const whole = BigInt(weights.reduce((total, weight) => total + weight, 0));
  if (whole === 0n) return weights.map((_, index) => (index === 0 ? amount : ZERO));

  const shares = weights.map((weight) => {
    const product = BigInt(amount) * BigInt(weight);
    return { floor: Number(product / whole), remainder: Number(product % whole) };
  });
  const leftover = amount - shares.reduce((total, { floor }) => total + floor, 0);
  const favoured = new Set([...shares].sort((a, b) => b.remainder - a.remainder).slice(0, leftover));
  return shares.map((part) => kurus(part.floor + (favoured.has(part) ? 1 : 0)));
}

/** Equal parts, with every leftover kuruş in the first. */
export function equalParts(amount: Kurus, count: number): Kurus[] {
  const part = Math.floor(amount / count);
  return Array.from({ length: count }, (_, index) => kurus(index === 0 ? amount - part * (count - 1) : part));
}
