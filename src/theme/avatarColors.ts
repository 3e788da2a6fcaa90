/** Each has a contrast of at least 4.5 with white text, and is the same in both themes. */
export const AVATAR_COLORS = [
  '#15803D',
  '#4F46E5',
  '#C2410C',
  '#0E7490',
  '#BE185D',
  '#7C3AED',
  '#A16207',
  '#2563EB',
  '#B91C1C',
  '#4D7C0F',
];
