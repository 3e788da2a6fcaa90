import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Touchable } from '../../../components/ui/Touchable';
import type { IconName } from '../../../types/icon';

// prettier-ignore
const SELECTABLE_ICONS = [
  'pricetag', 'restaurant', 'cafe', 'cart', 'bag-handle', 'shirt',
  'bicycle', 'car', 'airplane', 'home', 'flash', 'phone-portrait',
  'medkit', 'barbell', 'school', 'film', 'game-controller', 'paw',
  'people', 'heart', 'gift', 'cut', 'construct', 'moon',
  'cash', 'briefcase', 'storefront', 'trending-up', 'receipt', 'shapes',
] as const satisfies IconName[];

interface IconGridProps {
  value: IconName;
  tint: string;
  onChange(icon: IconName): void;
}

export function IconGrid({ value, tint, onChange }: IconGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('categories.icon')} style={styles.grid}>
      {SELECTABLE_ICONS.map(icon => (
        <Touchable
          key={icon}
          label={t(`categories.icons.${icon}`)}
          role="radio"
          aria-checked={icon === value}
          onPress={() => onChange(icon)}
          style={styles.cell}
        >
          {icon === value ? (
            <IconCircle icon={icon} tint={tint} isSolid />
          ) : (
            <Icon name={icon} size={22} color="textSubtle" />
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { alignItems: 'center', justifyContent: 'center', width: '16.66%', height: 46 },
});
