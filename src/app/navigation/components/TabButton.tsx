import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { COMPACT_FONT_SCALE, createThemedStyles, radii } from '../../../theme';
import type { TabName } from '../../../types/navigation';

const TAB_ICONS = {
  Notes: 'document-text',
  Wallet: 'wallet',
  Tools: 'grid',
  Reminders: 'alarm',
} as const;

interface TabButtonProps {
  tab: TabName;
  isSelected: boolean;
  onSelect(tab: TabName): void;
}

export const TabButton = memo(function TabButtonView({
  tab,
  isSelected,
  onSelect,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`app.tabs.${tab}`);
  const color = isSelected ? 'primary' : 'textSubtle';
  return (
    <Touchable
      label={label}
      role="tab"
      aria-selected={isSelected}
      onPress={() => onSelect(tab)}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon
          name={isSelected ? TAB_ICONS[tab] : `${TAB_ICONS[tab]}-outline`}
          size={22}
          color={color}
        />
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 30,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  label: { fontSize: 12 },
}));
