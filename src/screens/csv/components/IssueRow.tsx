import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { shortenText } from '../../../domain/csv/shortenText';
import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_TRANSACTION_NOTE_LENGTH,
  MAX_WALLET_NAME_LENGTH,
} from '../../../domain/limits';
import { createThemedStyles, spacing } from '../../../theme';
import type { RowIssue } from '../../../types/csv';

const MAX_QUOTED_LENGTH = 40;

export function IssueRow({ issue }: { issue: RowIssue }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { record, cause, cellText = '' } = issue;
  return (
    <View accessible style={styles.row}>
      <Text variant="caption" weight="bold" color="warning">
        {t('csv.review.line', { lineNumber: record.lineNumber })}
      </Text>
      <Text variant="row">
        {t(`csv.issues.${cause}`, {
          text: shortenText(cellText, MAX_QUOTED_LENGTH),
          walletNameLength: MAX_WALLET_NAME_LENGTH,
          categoryNameLength: MAX_CATEGORY_NAME_LENGTH,
          noteLength: MAX_TRANSACTION_NOTE_LENGTH,
        })}
      </Text>
      <Text variant="caption" color="textSubtle" numberOfLines={2}>
        {record.cells.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    gap: 2,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
