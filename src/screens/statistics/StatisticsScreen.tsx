import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { getMonthKey, getMonthRange, type MonthKey } from '../../domain/periods';
import { useFormatter } from '../../i18n/FormatterContext';
import { useGetMonthReportQuery } from '../../state/api/statisticsApi';
import { useAppSelector, useSettings } from '../../state/hooks';
import type { ScreenProps } from '../../types/navigation';
import { AmountMaskScope } from '../wallet/components/AmountMaskScope';
import { ShowAmountsButton } from '../wallet/components/ShowAmountsButton';
import { BudgetsSection } from './components/BudgetsSection';
import { MonthPicker } from './components/MonthPicker';
import { StatisticsSection } from './components/StatisticsSection';

const SECTIONS = ['statistics', 'budgets'] as const;

export function StatisticsScreen({ navigation, route }: ScreenProps<'Statistics'>): ReactElement {
  const { t } = useTranslation();
  const areAmountsHidden = useAppSelector(state => state.display.areAmountsHidden);
  const { today } = useFormatter();
  const { monthStartDay } = useSettings();
  const section = route.params?.section ?? 'statistics';
  const Section = section === 'statistics' ? StatisticsSection : BudgetsSection;

  // Null follows the current month when it rolls over.
  const [pickedMonth, setPickedMonth] = useState<MonthKey | null>(null);
  const currentMonth = getMonthKey(today, monthStartDay);
  const month = pickedMonth ?? currentMonth;

  // `data` is the previous report while another month loads. The picker is labelled from the
  // report, so that the name and the figures change in one render.
  const reportQuery = useGetMonthReportQuery({ month, monthStartDay, today });
  const report = reportQuery.isError ? undefined : reportQuery.data;

  return (
    <Screen>
      <ScreenHeader
        title={t('statistics.title')}
        actions={areAmountsHidden && <ShowAmountsButton />}
      >
        <SegmentedControl
          options={SECTIONS.map(value => ({ value, label: t(`statistics.sections.${value}`) }))}
          value={section}
          onChange={value => navigation.setParams({ section: value })}
        />
        <MonthPicker
          month={month}
          currentMonth={currentMonth}
          labelRange={report?.range ?? getMonthRange(month, monthStartDay)}
          onChange={value => setPickedMonth(value === currentMonth ? null : value)}
        />
      </ScreenHeader>
      <AmountMaskScope>
        {report ? <Section report={report} /> : <QueryFallback queries={[reportQuery]} />}
      </AmountMaskScope>
    </Screen>
  );
}
