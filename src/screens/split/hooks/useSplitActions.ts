import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { showSuccessToast } from '../../../components/modals/toasts';
import { useTextActions } from '../../../hooks/useTextActions';
import type { Formatter } from '../../../i18n/createFormatter';
import { useSaveSplitMutation } from '../../../state/api/splitsApi';
import type { SplitRecord } from '../../../types/split';
import { formatSplitMessage } from '../splitText';

interface SplitActions {
  /** Resolves to false when the write fails. */
  saveSplit(split: SplitRecord): Promise<boolean>;
  shareSplit(split: SplitRecord): Promise<void>;
  /** Opens the prefilled transaction editor. Saving the expense stores `split` with it. */
  openExpenseEditor(split: SplitRecord): void;
}

/** The actions that a split has both before and after it is saved. */
export function useSplitActions(formatter: Formatter): SplitActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareText } = useTextActions();
  const [writeSplit] = useSaveSplitMutation();
  return {
    async saveSplit(split) {
      const { error } = await writeSplit(split);
      if (!error) {
        showSuccessToast(t('split.saved'));
      }
      return !error;
    },
    shareSplit: split => shareText(formatSplitMessage(split, formatter, t)),
    openExpenseEditor(split) {
      Keyboard.dismiss();
      navigation.navigate('TransactionEditor', {
        prefill: {
          amount: split.shares[0]?.amount,
          note: split.title || t('split.untitled'),
          source: { kind: 'split', split },
        },
      });
    },
  };
}
