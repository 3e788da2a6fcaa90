import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, sizes } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { HeaderSurface } from './HeaderSurface';

interface ScreenHeaderProps {
  /** A string is centred as the heading; an element fills the space between the buttons. */
  title: string | ReactElement;
  /** "close" marks a form that is saved by its own button. */
  exit?: 'back' | 'close';
  actions?: ReactNode;
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  exit = 'back',
  actions,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderSurface
      toolbar={
        <>
          <IconButton
            variant="header"
            icon={exit === 'back' ? 'chevron-back' : 'close'}
            label={t(`common.${exit}`)}
            onPress={navigation.goBack}
          />
          {typeof title === 'string' ? (
            <Text
              variant="title"
              color="onHeader"
              align="center"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={[styles.title, !actions && styles.titleWithoutActions]}
            >
              {title}
            </Text>
          ) : (
            <View style={styles.title}>{title}</View>
          )}
          {actions}
        </>
      }
    >
      {children}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  titleWithoutActions: { marginRight: sizes.touchTarget + 8 },
});
