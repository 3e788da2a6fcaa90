import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { PALETTE } from '../../../domain/palette';
import type { ImportPlan } from '../../../types/csv';
import { FIELD_ICONS } from '../fieldIcons';
import { useCountValues } from '../hooks/useCountValues';
import { IssueRow } from './IssueRow';
import { ItemListRow } from './ItemListRow';

const PREVIEW_NAME_COUNT = 3;

function previewNames(names: string[]): string {
  const previewText = names.slice(0, PREVIEW_NAME_COUNT).join(', ');
  return names.length > PREVIEW_NAME_COUNT ? `${previewText}, …` : previewText;
}

/** What the import leaves out, shortens and creates. */
export function PlanDetails({ plan }: { plan: ImportPlan }): ReactElement | null {
  const { t } = useTranslation();
  const getCountValues = useCountValues();
  const { skippedRows, shortenedRows, duplicateCount, newWalletNames, newCategories } = plan;
  const itemLists = [skippedRows, shortenedRows, newWalletNames, newCategories];
  if (duplicateCount === 0 && itemLists.every(items => items.length === 0)) {
    return null;
  }
  return (
    <RowGroup>
      {skippedRows.length > 0 && (
        <ItemListRow
          icon="warning"
          iconTint={PALETTE.amber}
          title={t('csv.review.skipped')}
          subtitle={t('csv.review.skippedHint')}
          items={skippedRows}
          renderItem={issue => <IssueRow issue={issue} />}
        />
      )}
      {shortenedRows.length > 0 && (
        <ItemListRow
          icon="cut"
          iconTint={PALETTE.orange}
          title={t('csv.review.shortened')}
          subtitle={t('csv.review.shortenedHint')}
          items={shortenedRows}
          renderItem={issue => <IssueRow issue={issue} />}
        />
      )}
      {duplicateCount > 0 && (
        <ListRow
          icon="copy"
          iconTint={PALETTE.teal}
          title={t('csv.review.duplicates')}
          subtitle={t('csv.review.duplicatesHint')}
          value={getCountValues(duplicateCount).countText}
        />
      )}
      {newWalletNames.length > 0 && (
        <ItemListRow
          {...FIELD_ICONS.wallet}
          title={t('csv.review.newWallets')}
          subtitle={previewNames(newWalletNames)}
          items={newWalletNames}
          renderItem={name => <ListRow {...FIELD_ICONS.wallet} title={name} />}
        />
      )}
      {newCategories.length > 0 && (
        <ItemListRow
          {...FIELD_ICONS.category}
          title={t('csv.review.newCategories')}
          subtitle={previewNames(newCategories.map(category => category.name))}
          items={newCategories}
          renderItem={({ name, kind }) => (
            <ListRow
              {...FIELD_ICONS[kind]}
              title={name}
              subtitle={t(`common.transactionTypes.${kind}`)}
            />
          )}
        />
      )}
    </RowGroup>
  );
}
