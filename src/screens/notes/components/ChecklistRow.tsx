import { memo, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { GroupedRow } from '../../../components/lists/GroupedRow';
import { useRowCollapse } from '../../../components/lists/useRowCollapse';
import { Checkbox } from '../../../components/ui/Checkbox';
import { IconButton } from '../../../components/ui/IconButton';
import { hasPrice, hasText } from '../../../domain/checklist';
import { createThemedStyles, fonts, sizes, spacing } from '../../../theme';
import type { ChecklistItem } from '../../../types/note';
import type { ChecklistActions } from '../hooks/useChecklistEditing';
import { useDraftSelector } from '../hooks/useNoteDraft';
import type { NoteDraft } from '../NoteDraft';
import { ChecklistInput } from './ChecklistInput';
import { PriceButton } from './PriceButton';

const MIN_INPUT_WIDTH = 96;

interface ChecklistRowProps {
  draft: NoteDraft;
  itemId: string;
  isFirst: boolean;
  isLast: boolean;
  /** True for the row that was focused last. */
  isActive: boolean;
  /** True when any item of the checklist has a price. */
  isPricedList: boolean;
  /** Set when an edit moves the focus to this row. */
  caretIndex: number | null;
  actions: ChecklistActions;
  onActivate(itemId: string): void;
  onEditPrice(item: ChecklistItem): void;
}

function ChecklistRowContent({
  draft,
  itemId,
  isFirst,
  isLast,
  isActive,
  isPricedList,
  caretIndex,
  actions,
  onActivate,
  onEditPrice,
}: ChecklistRowProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { rowProps, collapseRow } = useRowCollapse(itemId);
  const item = useDraftSelector(draft, state =>
    state.content.items.find(({ id }) => id === itemId),
  );

  useEffect(() => {
    if (caretIndex !== null) {
      actions.takeFocus(itemId);
    }
  }, [actions, caretIndex, itemId]);

  if (item === undefined) {
    return null;
  }
  const name = item.text.trim() || t('notes.item');
  const canEditPrice = hasPrice(item) || (hasText(item) && (isActive || isPricedList));

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <Animated.View {...rowProps} style={[styles.row, rowProps.style]}>
        <Checkbox
          label={name}
          isChecked={item.done}
          onChange={done => actions.setDone(item.id, done)}
        />
        <View style={styles.fields}>
          <ChecklistInput
            ref={input => {
              actions.registerInput(item.id, input);
            }}
            label={t('notes.item')}
            placeholder={t('notes.item')}
            value={item.text}
            selection={caretIndex === null ? undefined : { start: caretIndex, end: caretIndex }}
            onChangeText={text => actions.setText(item.id, text)}
            onEmptyBackspace={() => actions.removeItem(item.id)}
            onFocus={() => onActivate(item.id)}
            style={[styles.input, item.done && styles.tickedInput]}
          />
          {canEditPrice && (
            <PriceButton item={item} name={name} onPress={() => onEditPrice(item)} />
          )}
        </View>
        {isActive && (
          <IconButton
            icon="close"
            color="textSubtle"
            label={t('notes.removeItem', { name })}
            onPress={() => collapseRow(() => actions.removeItemWithUndo(item.id))}
          />
        )}
      </Animated.View>
    </GroupedRow>
  );
}

export const ChecklistRow = memo(ChecklistRowContent);

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', padding: spacing.xs },
  // A price that leaves the text less than its minimum width moves to its own line.
  fields: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
  input: {
    flexGrow: 1,
    flexBasis: MIN_INPUT_WIDTH * PixelRatio.getFontScale(),
    minHeight: sizes.touchTarget,
    paddingTop: 11,
    paddingBottom: 11,
    paddingHorizontal: spacing.xs,
    fontFamily: fonts.regular,
  },
  tickedInput: { color: colors.textSubtle, textDecorationLine: 'line-through' },
}));
