import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COMPACT_FONT_SCALE } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { HeaderSurface } from './HeaderSurface';

interface TabHeaderProps {
  title: string;
  /** Buttons before the gear. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function TabHeader({ title, actions, children }: TabHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderSurface
      toolbar={
        <>
          <Text
            variant="display"
            color="onHeader"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          {actions}
          <IconButton
            variant="header"
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      {children}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
