import type { ColorToken } from '../../theme';

export const TONES = {
  positive: { background: 'primaryContainer', foreground: 'primary' },
  neutral: { background: 'surfaceMuted', foreground: 'textMuted' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  danger: { background: 'dangerContainer', foreground: 'danger' },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

export type Tone = keyof typeof TONES;
