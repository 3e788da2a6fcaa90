/** Colours that a wallet or category can store. They are the same in both themes. */
export const PALETTE = {
  green: '#16A34A',
  blue: '#3B82F6',
  amber: '#F59E0B',
  red: '#EF4444',
  violet: '#8B5CF6',
  cyan: '#06B6D4',
  orange: '#F97316',
  pink: '#EC4899',
  lime: '#84CC16',
  indigo: '#6366F1',
  teal: '#14B8A6',
  grey: '#6B7280',
} as const;

export type PaletteColorName = keyof typeof PALETTE;
