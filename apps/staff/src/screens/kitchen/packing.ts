interface Packing {
  places: { column: number; top: number }[];
  height: number;
}

/** Puts each card under the shortest column. No card starts above an older one, and a tall card leaves no holes. */
export function packCards(heights: readonly number[], columns: number): Packing {
  const bottoms = Array.from({ length: columns }, () => 0);
  const places = heights.map((height) => {
    const top = Math.min(...bottoms);
    const column = bottoms.indexOf(top);
    bottoms[column] = top + height;
    return { column, top };
  });
  return { places, height: Math.max(...bottoms) };
}
