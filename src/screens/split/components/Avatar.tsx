import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { createThemedStyles, radii } from '../../../theme';
import { AVATAR_COLORS } from '../../../theme/avatarColors';
import type { LabelledPerson } from '../splitText';

interface AvatarProps {
  person: Pick<LabelledPerson, 'ordinal' | 'initials'>;
  size?: 'small' | 'large';
  /** Draws a dashed ring in place of the fill, for a person who is not selected. */
  isOutlined?: boolean;
}

/** Decorative: the surrounding control carries the person's name. */
export function Avatar({ person, size = 'large', isOutlined }: AvatarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = AVATAR_COLORS[(person.ordinal - 1) % AVATAR_COLORS.length];
  return (
    <View
      aria-hidden
      style={[styles.avatar, styles[size], isOutlined ? styles.outlined : { backgroundColor }]}
    >
      <Text
        variant={size === 'small' ? 'caption' : 'label'}
        weight="bold"
        color={isOutlined ? 'textSubtle' : 'onHeader'}
        allowFontScaling={false}
        numberOfLines={1}
      >
        {person.initials}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  small: { minWidth: 28, height: 28 },
  large: { minWidth: 36, height: 36 },
  outlined: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textSubtle },
}));
