/** Otherwise the browser lays out and paints every row of a long bill whenever one is added above them. */
export const skipOffscreen = (likelyHeight: number): object => ({
  contentVisibility: 'auto',
  containIntrinsicHeight: `auto ${likelyHeight}px`,
});
