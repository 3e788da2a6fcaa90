import type { ReactElement } from 'react';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import {
  getBudgetLevel,
  getBudgetPercent,
  type BudgetLevel,
  type BudgetUsage,
} from '../../../domain/budgets';
import { useTheme, type ColorToken } from '../../../theme';

const FILL_COLORS: Record<BudgetLevel, ColorToken> = {
  normal: 'barNormal',
  warning: 'barWarning',
  over: 'barOver',
};

export function BudgetBar({ label, usage }: { label: string; usage: BudgetUsage }): ReactElement {
  const { colors } = useTheme();
  return (
    <ProgressBar
      label={label}
      percent={getBudgetPercent(usage)}
      tint={colors[FILL_COLORS[getBudgetLevel(usage)]]}
    />
  );
}
