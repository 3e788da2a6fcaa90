import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormContent } from '../../../components/layout/FormContent';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { AmountLine } from '../../../components/lists/AmountLine';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { MenuSheet, type MenuAction } from '../../../components/modals/MenuSheet';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { sumAmounts } from '../../../domain/split';
import { listBillLines } from '../../../domain/splitBreakdown';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { FormatterContext } from '../../../i18n/FormatterContext';
import type { SplitWithExpense } from '../../../state/api/splitsApi';
import { useSplitActions } from '../hooks/useSplitActions';
import { useSplitDeletion } from '../hooks/useSplitDeletion';
import { useSplitFormatter } from '../hooks/useSplitFormatter';
import { Breakdown } from './Breakdown';
import { ButtonRow } from './ButtonRow';
import { ExpenseRow } from './ExpenseRow';
import { PaymentList } from './PaymentList';
import { SplitSummary } from './SplitSummary';
import { TitleSheet } from './TitleSheet';

export function SavedSplit({ split, expense }: SplitWithExpense): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useSplitFormatter(split.decimals);
  const { saveSplit, shareSplit, openExpenseEditor } = useSplitActions(formatter);
  const deleteSplitWithUndo = useSplitDeletion();
  const menu = useDisclosure();
  const titleSheet = useDisclosure();
  const heading = split.title || t('split.untitled');

  const menuActions: MenuAction[] = [
    { title: t('split.rename'), icon: 'text-outline', onPress: titleSheet.open },
    {
      title: t('split.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteSplitWithUndo(split, navigation.goBack),
    },
  ];

  const footer = (
    <ButtonRow
      secondary={{
        label: t('common.edit'),
        onPress: () => navigation.navigate('SplitEditor', { split }),
      }}
      primary={{
        icon: 'share-outline',
        label: t('common.share'),
        onPress: () => shareSplit(split),
      }}
    />
  );

  return (
    <FormatterContext value={formatter}>
      <Screen>
        <ScreenHeader
          title={heading}
          actions={
            <IconButton
              variant="header"
              icon="ellipsis-horizontal"
              label={t('common.moreOptions')}
              onPress={menu.open}
            />
          }
        >
          <SplitSummary split={split} />
        </ScreenHeader>
        <FormContent footer={footer}>
          <SectionTitle title={t('split.payments')} />
          <PaymentList split={split} />
          <ExpenseRow split={split} expense={expense} onCreate={() => openExpenseEditor(split)} />
          <SectionTitle title={t('split.bill')} />
          <Card>
            <Breakdown bill={split} lines={listBillLines(split)} />
            <AmountLine
              label={t('split.total')}
              amountText={formatter.formatMoney(sumAmounts(split.shares))}
              labelProps={{ variant: 'section', color: 'text' }}
              amountProps={{ variant: 'section', weight: 'bold' }}
            />
          </Card>
        </FormContent>
        <MenuSheet {...menu.props} title={heading} actions={menuActions} />
        <TitleSheet
          {...titleSheet.props}
          initialTitle={split.title}
          onSave={title => saveSplit({ ...split, title })}
        />
      </Screen>
    </FormatterContext>
  );
}
