import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { Fab } from '../../../components/gluestack';
import { Icon } from '../../../components/ui/Icon';
import { createThemedStyles, radii, useTheme } from '../../../theme';
import type { TabName } from '../../../types/navigation';

const ROUTES = {
  Notes: 'NoteEditor',
  Wallet: 'TransactionEditor',
  Tools: 'Scanner',
  Reminders: 'ReminderEditor',
} as const;

/** The raised centre button of the tab bar. Its action follows the selected tab. */
export const PrimaryActionButton = memo(function PrimaryActionButtonView({
  tab,
}: {
  tab: TabName;
}): ReactElement {
  const { t } = useTranslation();
  const { GradientView } = useAdapters();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.ring}>
      <Fab
        role="button"
        aria-label={t(`app.primaryActions.${tab}`)}
        onPress={() => navigation.navigate(ROUTES[tab])}
        style={styles.button}
      >
        <GradientView
          colors={[colors.accentStart, colors.accentEnd]}
          style={StyleSheet.absoluteFill}
        />
        <Icon name={tab === 'Tools' ? 'scan' : 'add'} size={28} color="onHeader" />
      </Fab>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  ring: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  button: { width: 56, height: 56, overflow: 'hidden', borderRadius: radii.pill },
}));
