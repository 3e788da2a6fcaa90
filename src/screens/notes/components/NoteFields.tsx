import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { BareInput } from '../../../components/forms/BareInput';
import { hasLineBreak, splitLines } from '../../../domain/checklist';
import { setBody } from '../../../domain/noteModes';
import { createThemedStyles, fonts, radii, sizes, spacing, typography } from '../../../theme';
import { useDraftSelector } from '../hooks/useNoteDraft';
import type { NoteDraft } from '../NoteDraft';

interface TitleFieldProps {
  draft: NoteDraft;
  onSubmit(): void;
}

export function TitleField({ draft, onSubmit }: TitleFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = useDraftSelector(draft, state => state.content.title);

  function handleChangeText(text: string): void {
    const isMultiline = hasLineBreak(text);
    draft.setContent({
      ...draft.getState().content,
      title: isMultiline ? splitLines(text).join(' ') : text,
    });
    if (isMultiline) {
      onSubmit();
    }
  }

  return (
    <BareInput
      label={t('notes.title')}
      placeholder={t('notes.title')}
      value={title}
      multiline
      scrollEnabled={false}
      submitBehavior="submit"
      returnKeyType="next"
      onChangeText={handleChangeText}
      onSubmitEditing={onSubmit}
      style={styles.title}
    />
  );
}

interface BodyFieldProps {
  draft: NoteDraft;
  ref: Ref<TextInput>;
}

export function BodyField({ draft, ref }: BodyFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const body = useDraftSelector(draft, state => state.content.body);
  return (
    <BareInput
      ref={ref}
      label={t('notes.body')}
      placeholder={t('notes.bodyPlaceholder')}
      value={body}
      autoFocus={body === ''}
      multiline
      scrollEnabled={false}
      onChangeText={text => draft.setContent(setBody(draft.getState().content, text))}
      style={styles.body}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  title: {
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs,
    fontFamily: typography.display.fontFamily,
    fontSize: typography.display.fontSize,
    letterSpacing: typography.display.letterSpacing,
  },
  body: {
    flexGrow: 1,
    flexShrink: 0,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    fontFamily: fonts.regular,
    lineHeight: typography.input.lineHeight,
    verticalAlign: 'top',
  },
}));
