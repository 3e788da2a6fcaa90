import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeaderPanel } from '../../../components/layout/HeaderPanel';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { hasNextNotification } from '../../../domain/notifyTimes';
import { COMPACT_FONT_SCALE, spacing, useTheme } from '../../../theme';
import type { ListedReminder } from '../../../types/reminder';
import { useReminderClock } from '../hooks/useReminderClock';
import { formatCountdown } from '../reminderLabels';

interface NextReminderPanelProps {
  upcoming: ListedReminder[];
  onPress(id: string): void;
}

/** Counts down to the next notification. It renders nothing without one. */
export function NextReminderPanel({
  upcoming,
  onPress,
}: NextReminderPanelProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const now = useReminderClock(upcoming);
  const reminder = upcoming.find(hasNextNotification);
  if (!reminder) {
    return null;
  }
  const caption = t('reminders.next', { duration: formatCountdown(reminder.notifyAt, now, t) });
  return (
    <Touchable label={`${caption}: ${reminder.title}`} onPress={() => onPress(reminder.id)}>
      <HeaderPanel style={styles.panel}>
        <IconCircle icon="notifications" tint={colors.onHeader} />
        <View style={styles.texts}>
          <Text variant="caption" color="onHeaderMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {caption}
          </Text>
          <Text
            variant="section"
            color="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {reminder.title}
          </Text>
        </View>
      </HeaderPanel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
