/** Where the cart is kept between page loads. */
export interface Shelf {
  get(key: string): string | null;
  set(key: string, value: string): void;
}

/** A browser that blocks cookies, or is full, throws on `localStorage`. Its guest can still order, until a reload. */
export function browserShelf(): Shelf {
  const unsaved = new Map<string, string>();
  return {
    get(key) {
      try {
        return unsaved.get(key) ?? localStorage.getItem(key);
      } catch {
        return null;
      }
    },
    set(key, value) {
      try {
        localStorage.setItem(key, value);
        unsaved.delete(key);
      } catch {
        unsaved.set(key, value);
      }
    },
  };
}
