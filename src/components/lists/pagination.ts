/** Distance from the end of a list at which its next page loads, in list heights. */
export const PREFETCH_THRESHOLD = 2;
