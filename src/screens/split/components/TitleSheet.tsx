import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormTextField';
import { memoWithStableHandlers } from '../../../components/memoWithStableHandlers';
import { FormSheet, SheetForm } from '../../../components/modals/FormSheet';
import type { OverlayProps } from '../../../components/modals/useOverlay';
import { Button } from '../../../components/ui/Button';
import { MAX_SPLIT_TITLE_LENGTH } from '../../../domain/splitLimits';

interface TitleSheetProps extends OverlayProps {
  initialTitle: string;
  /** Resolves to true when the split was saved, which closes the sheet. */
  onSave(title: string): Promise<boolean>;
}

function TitleForm({ initialTitle, onSave, onClose }: TitleSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ mode: 'onChange', defaultValues: { title: initialTitle } });
  const { isDirty, isSubmitting } = form.formState;

  const handleSave = form.handleSubmit(async ({ title }) => {
    if (await onSave(title.trim())) {
      onClose();
    }
  });

  return (
    <SheetForm
      hasChanges={isDirty}
      footer={<Button label={t('split.save')} isLoading={isSubmitting} onPress={handleSave} />}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('split.titleField')}
        placeholder={t('split.titlePlaceholder')}
        maxCharacterCount={MAX_SPLIT_TITLE_LENGTH}
        autoFocus
        onSubmitEditing={() => handleSave()}
      />
    </SheetForm>
  );
}

export const TitleSheet = memoWithStableHandlers(function TitleSheetView(
  props: TitleSheetProps,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSheet isOpen={props.isOpen} onClose={props.onClose} title={t('split.titlePrompt')}>
      <TitleForm {...props} />
    </FormSheet>
  );
});
