import { useNavigation } from '@react-navigation/native';
import { useReducer, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { Deferred } from '../../../components/Deferred';
import { FormContent } from '../../../components/layout/FormContent';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { DiscardGuard } from '../../../components/modals/DiscardGuard';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { applyPayments } from '../../../domain/splitPayments';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { FormatterContext } from '../../../i18n/FormatterContext';
import { useSettings } from '../../../state/hooks';
import { SPLIT_MODES, type CalculatedSplit, type SplitRecord } from '../../../types/split';
import { evaluateSplitDraft } from '../evaluateSplitDraft';
import { useSplitActions } from '../hooks/useSplitActions';
import { useSplitFormatter } from '../hooks/useSplitFormatter';
import { createEmptyDraft, hasSameInput, reduceSplitDraft, toSplitDraft } from '../splitDraft';
import { BillFields } from './BillFields';
import { ButtonRow } from './ButtonRow';
import { EditorFooter } from './EditorFooter';
import { ExpenseRow } from './ExpenseRow';
import { ShareList } from './ShareList';
import { TitleSheet } from './TitleSheet';

interface SplitEditorProps {
  splitId: string;
  /** The split to edit. Without it the editor starts a new one. */
  stored?: SplitRecord;
}

export function SplitEditor({ splitId, stored }: SplitEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useAdapters();
  const settings = useSettings();
  const decimals = stored?.decimals ?? settings.decimals;
  const formatter = useSplitFormatter(decimals);
  const { saveSplit, shareSplit, openExpenseEditor } = useSplitActions(formatter);
  const titleSheet = useDisclosure();
  const [initialDraft] = useState(() =>
    stored ? toSplitDraft(stored, formatter.moneyFormat) : createEmptyDraft(),
  );
  const [draft, dispatch] = useReducer(reduceSplitDraft, initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const { split, amountErrors, itemsError } = evaluateSplitDraft(draft, decimals);
  const isModeChanged = stored !== undefined && stored.mode !== draft.mode;

  function buildRecord(validSplit: CalculatedSplit, title = stored?.title ?? ''): SplitRecord {
    return {
      ...validSplit,
      id: splitId,
      title,
      shares: applyPayments(validSplit.shares, stored?.shares ?? []),
      expenseId: stored?.expenseId ?? null,
      createdAt: stored?.createdAt ?? clock.getCurrentTime(),
    };
  }

  function submitDraft(onValid: (record: SplitRecord) => void): void {
    setIsSubmitted(true);
    if (split) {
      onValid(buildRecord(split));
    }
  }

  const footer = (
    <EditorFooter split={split} itemsError={itemsError} isSubmitted={isSubmitted}>
      {stored ? (
        <Button
          label={t('split.saveChanges')}
          onPress={() => submitDraft(async record => setIsFinished(await saveSplit(record)))}
        />
      ) : (
        <ButtonRow
          secondary={{ label: t('common.save'), onPress: () => submitDraft(titleSheet.open) }}
          primary={{
            icon: 'share-outline',
            label: t('common.share'),
            onPress: () => submitDraft(shareSplit),
          }}
        />
      )}
    </EditorFooter>
  );

  return (
    <FormatterContext value={formatter}>
      <Screen>
        <ScreenHeader
          exit={stored ? 'close' : 'back'}
          title={t(stored ? 'split.edit' : 'split.title')}
          actions={
            !stored && (
              <IconButton
                variant="header"
                icon="time-outline"
                label={t('split.history.title')}
                onPress={() => navigation.navigate('SplitHistory')}
              />
            )
          }
        >
          <SegmentedControl
            options={SPLIT_MODES.map(mode => ({ value: mode, label: t(`split.modes.${mode}`) }))}
            value={draft.mode}
            onChange={mode => dispatch({ type: 'setMode', mode })}
          />
        </ScreenHeader>
        <FormContent footer={footer}>
          <BillFields
            draft={draft}
            amountErrors={amountErrors}
            isSubmitted={isSubmitted}
            dispatch={dispatch}
          />
          <Deferred>
            <ShareList people={draft.people} split={split} />
          </Deferred>
          {split && !stored && (
            <ExpenseRow split={split} onCreate={() => submitDraft(openExpenseEditor)} />
          )}
        </FormContent>
        {split && (
          <TitleSheet
            {...titleSheet.props}
            initialTitle=""
            onSave={title => saveSplit(buildRecord(split, title))}
          />
        )}
        <DiscardGuard
          hasChanges={isModeChanged || !hasSameInput(draft, initialDraft)}
          isFinished={isFinished}
        />
      </Screen>
    </FormatterContext>
  );
}
