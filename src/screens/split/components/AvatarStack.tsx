import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { createThemedStyles, radii, spacing } from '../../../theme';
import type { LabelledPerson } from '../splitText';
import { Avatar } from './Avatar';

const MAX_AVATAR_COUNT = 3;

/** Overlapping avatars. Where there are too many, a count takes the place of the last. */
export function AvatarStack({ people }: { people: LabelledPerson[] }): ReactElement {
  const styles = useStyles();
  const visibleCount = people.length > MAX_AVATAR_COUNT ? MAX_AVATAR_COUNT - 1 : people.length;
  return (
    <View aria-hidden style={styles.stack}>
      {people.slice(0, visibleCount).map(person => (
        <View key={person.id} style={styles.ring}>
          <Avatar person={person} size="small" />
        </View>
      ))}
      {people.length > visibleCount && (
        <Text variant="label" color="textMuted">
          +{people.length - visibleCount}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stack: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.sm },
  ring: {
    marginLeft: -spacing.xs,
    padding: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
