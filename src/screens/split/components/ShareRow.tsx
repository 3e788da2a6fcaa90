import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { MISSING_AMOUNT_TEXT } from '../../../components/lists/AmountLine';
import { ListRow } from '../../../components/lists/ListRow';
import { Icon } from '../../../components/ui/Icon';
import { listShareLines } from '../../../domain/splitBreakdown';
import { useFormatter } from '../../../i18n/FormatterContext';
import { createThemedStyles, radii, spacing } from '../../../theme';
import type { CalculatedSplit } from '../../../types/split';
import type { LabelledPerson } from '../splitText';
import { Avatar } from './Avatar';
import { Breakdown } from './Breakdown';

interface ShareRowProps {
  /** Null while the bill is incomplete or invalid. */
  split: CalculatedSplit | null;
  person: LabelledPerson;
  subtitle?: string;
  /** Takes the place of the avatar, as a press target of its own. */
  checkbox?: ReactNode;
}

/** One person's share, which expands to its breakdown. */
export function ShareRow({ split, person, subtitle, checkbox }: ShareRowProps): ReactElement {
  const styles = useStyles();
  const { formatMoney } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const share = split?.shares.find(({ personId }) => personId === person.id);

  return (
    <>
      <View style={styles.row}>
        {checkbox && <View style={styles.checkbox}>{checkbox}</View>}
        <View style={styles.summary}>
          <ListRow
            title={person.label}
            subtitle={subtitle}
            amount={share ? formatMoney(share.amount) : MISSING_AMOUNT_TEXT}
            leading={!checkbox && <Avatar person={person} size="small" />}
            trailing={share && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
            aria-expanded={isExpanded}
            onPress={share && (() => setIsExpanded(!isExpanded))}
          />
        </View>
      </View>
      {isExpanded && split && share && (
        <View style={styles.breakdown}>
          <Breakdown bill={split} lines={listShareLines(split, share)} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { zIndex: 1, marginLeft: spacing.xs, marginRight: -spacing.md },
  summary: { flex: 1 },
  breakdown: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
