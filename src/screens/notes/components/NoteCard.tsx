import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityProps } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { Badge } from '../../../components/ui/Badge';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createThemedStyles, radii, spacing } from '../../../theme';
import type { NoteSummary } from '../../../types/note';

interface NoteCardProps extends AccessibilityProps {
  note: NoteSummary;
  caption: string;
  reminderLabel?: string;
  onPress(): void;
}

export function NoteCard({
  note,
  caption,
  reminderLabel,
  ...touchableProps
}: NoteCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, preview, pinned, itemCount, tickedCount } = note;
  const details = [
    preview,
    itemCount > 0 && t('notes.progressLabel', { tickedCount, itemCount }),
    reminderLabel && t('notes.reminder', { schedule: reminderLabel }),
    caption,
  ];

  return (
    <Touchable
      {...touchableProps}
      label={title}
      aria-valuetext={details.filter(Boolean).join(', ')}
      style={styles.card}
    >
      <View style={styles.heading}>
        <Text variant="section" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {pinned && <Icon name="bookmark" size={16} color="primary" />}
      </View>
      {preview !== '' && (
        <Text color="textMuted" numberOfLines={2}>
          {preview}
        </Text>
      )}
      <WrapRow style={styles.footer}>
        <Text variant="caption" color="textSubtle" style={styles.caption}>
          {caption}
        </Text>
        {itemCount > 0 && (
          <Badge icon="checkmark-done" label={t('notes.progress', { tickedCount, itemCount })} />
        )}
        {reminderLabel !== undefined && <Badge icon="alarm-outline" label={reminderLabel} />}
      </WrapRow>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 2,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
  footer: { gap: 6, marginTop: spacing.xs },
  caption: { flexGrow: 1 },
}));
