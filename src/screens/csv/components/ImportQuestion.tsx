import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { hasRequiredColumns } from '../../../domain/csv/columns';
import type { ImportRequest } from '../../../services/csv/planImport';
import type { ImportOptions } from '../../../types/csv';
import { useConventionOptions } from '../hooks/useConventionOptions';
import { RadioRows } from './RadioRows';

interface ImportQuestionProps {
  request: ImportRequest;
  onChange(changes: Partial<ImportOptions>): void;
}

/** Asks for the first thing that the file leaves undecided. */
export function ImportQuestion({ request, onChange }: ImportQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { options, conventions } = request;
  const { dateOrderOptions, yearOptions, positiveTypeOptions } = useConventionOptions(conventions);

  function renderBanner(title: string, message = t('csv.review.questionMessage')): ReactElement {
    return <Banner icon="help-circle" title={title} message={message} />;
  }

  if (!hasRequiredColumns(options.mapping)) {
    const field = options.mapping.date === undefined ? 'date' : 'amount';
    return renderBanner(
      t(`csv.review.missingColumnTitles.${field}`),
      t('csv.review.missingColumnMessage'),
    );
  }
  if (conventions.dateOrder?.value === null) {
    const example = conventions.dateOrder.exampleText;
    return (
      <>
        {renderBanner(t('csv.review.dateOrderQuestion', { example }))}
        <RadioRows options={dateOrderOptions} onSelect={dateOrder => onChange({ dateOrder })} />
      </>
    );
  }
  if (conventions.year?.value === null) {
    return (
      <>
        {renderBanner(t('csv.review.yearQuestion', { example: conventions.year.exampleText }))}
        <RadioRows options={yearOptions} onSelect={year => onChange({ year: Number(year) })} />
      </>
    );
  }
  const example = conventions.positiveType?.exampleText;
  return (
    <>
      {renderBanner(t('csv.review.positiveTypeQuestion', { example }))}
      <RadioRows
        options={positiveTypeOptions}
        onSelect={positiveType => onChange({ positiveType })}
      />
    </>
  );
}
