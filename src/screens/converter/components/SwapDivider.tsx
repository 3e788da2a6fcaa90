import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { memoWithStableHandlers } from '../../../components/memoWithStableHandlers';
import { IconButton } from '../../../components/ui/IconButton';
import { createThemedStyles, radii } from '../../../theme';

export const SwapDivider = memoWithStableHandlers(function SwapDividerView({
  onSwap,
}: {
  onSwap(): void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <View style={styles.button}>
        <IconButton
          icon="swap-vertical"
          color="onPrimary"
          label={t('converter.swap')}
          onPress={onSwap}
        />
      </View>
      <View style={styles.line} />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  divider: { flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  button: { borderRadius: radii.pill, backgroundColor: colors.primary },
}));
