const sharedColors = {
  onHeader: '#FFFFFF',
  onHeaderMuted: '#DCFCE7',
  onHeaderError: '#FEF3C7',
  headerPanel: 'rgba(0, 0, 0, 0.19)',
  headerButton: 'rgba(255, 255, 255, 0.13)',
  /** Text on a white control inside the header. */
  headerInk: '#14532D',
  accentStart: '#16A34A',
  accentEnd: '#15803D',
  switchOn: '#16A34A',
  barNormal: '#22C55E',
  barWarning: '#F59E0B',
  barOver: '#EF4444',
  onToast: '#FFFFFF',
  toastAction: '#86EFAC',
  toastError: '#FCA5A5',
  backdrop: '#000000',
};

export const lightColors = {
  ...sharedColors,
  background: '#F3F4F6',
  surface: '#FFFFFF',
  surfaceMuted: '#F3F4F6',
  border: '#E5E7EB',
  text: '#111827',
  textMuted: '#4B5563',
  textSubtle: '#636A77',
  primary: '#15803D',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCFCE7',
  income: '#15803D',
  expense: '#C81E1E',
  transfer: '#2563EB',
  warning: '#B45309',
  warningContainer: '#FFF6DB',
  danger: '#C81E1E',
  onDanger: '#FFFFFF',
  dangerContainer: '#FEE9E9',
  headerStart: '#14532D',
  headerEnd: '#15803D',
  switchOff: '#9CA3AF',
  toast: '#111827',
};

export type ThemeColors = typeof lightColors;
export type ColorToken = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...sharedColors,
  background: '#000000',
  surface: '#1F1F23',
  surfaceMuted: '#2D2D30',
  border: '#3A3A3D',
  text: '#FFFFFF',
  textMuted: '#C4C4CC',
  textSubtle: '#A1A1AA',
  primary: '#4ADE80',
  onPrimary: '#052E16',
  primaryContainer: '#143722',
  income: '#4ADE80',
  expense: '#F87171',
  transfer: '#60A5FA',
  warning: '#FBBF24',
  warningContainer: '#3A2A0A',
  danger: '#F87171',
  onDanger: '#450A0A',
  dangerContainer: '#3F1818',
  headerStart: '#052E16',
  headerEnd: '#14532D',
  switchOff: '#6B6B74',
  toast: '#3A3A3D',
};

/** Appends an alpha channel to a #RRGGBB colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
