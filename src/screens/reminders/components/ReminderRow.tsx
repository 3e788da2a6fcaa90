import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GroupedRow } from '../../../components/lists/GroupedRow';
import { SwipeToDelete } from '../../../components/lists/SwipeToDelete';
import { Icon } from '../../../components/ui/Icon';
import { Switch } from '../../../components/ui/Switch';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { toLocalTimestamp } from '../../../domain/localTime';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme';
import type { Reminder } from '../../../types/reminder';
import { formatRowDetails } from '../reminderLabels';
import type { ReminderListItem } from '../reminderListItems';

const DETAIL_ICON_SIZE = 13;

/** With less width than this at the default text size, the title moves below the time. */
const MIN_TITLE_WIDTH = 120;

interface ReminderRowProps extends Omit<
  Extract<ReminderListItem, { type: 'row' }>,
  'type' | 'key'
> {
  onEdit(id: string): void;
  onToggle(reminder: Reminder, isOn: boolean): void;
  onDelete(id: string): Promise<unknown>;
}

function ReminderRowView({
  reminder,
  group,
  isFirst,
  isLast,
  onEdit,
  onToggle,
  onDelete,
}: ReminderRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const isOn = group !== 'past' && reminder.state !== 'disabled';
  const color = isOn ? 'text' : 'textSubtle';
  const time = formatter.formatTime(toLocalTimestamp(reminder.notifyAt));
  const details = formatRowDetails(reminder, group === 'later' || group === 'past', formatter, t);
  const noteLabel = reminder.hasNote && t('reminders.note.title');

  async function handleDelete(): Promise<void> {
    await onDelete(reminder.id);
  }

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <SwipeToDelete recordId={reminder.id} onDelete={handleDelete}>
        {accessibilityProps => (
          <View style={styles.row}>
            <Touchable
              {...accessibilityProps}
              label={[reminder.title, time, details, noteLabel].filter(Boolean).join(', ')}
              onPress={() => onEdit(reminder.id)}
              style={styles.summary}
            >
              <Text variant="section" color={color} isNumeric>
                {time}
              </Text>
              <View style={[styles.texts, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
                <Text variant="row" color={color} numberOfLines={2}>
                  {reminder.title}
                </Text>
                <Text variant="caption" color="textSubtle">
                  {reminder.repeat !== 'none' && (
                    <>
                      <Icon name="repeat" size={DETAIL_ICON_SIZE} color="textSubtle" />{' '}
                    </>
                  )}
                  {details}
                  {noteLabel && (
                    <>
                      {' · '}
                      <Icon
                        name="document-text-outline"
                        size={DETAIL_ICON_SIZE}
                        color="textSubtle"
                      />
                      {`\u00A0${noteLabel}`}
                    </>
                  )}
                </Text>
              </View>
            </Touchable>
            <Switch
              label={reminder.title}
              isOn={isOn}
              onChange={value => onToggle(reminder, value)}
            />
          </View>
        )}
      </SwipeToDelete>
    </GroupedRow>
  );
}

export const ReminderRow = memo(ReminderRowView);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
