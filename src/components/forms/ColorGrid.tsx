import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PALETTE, type PaletteColorName } from '../../domain/palette';
import { radii, sizes } from '../../theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const COLOR_NAMES = Object.keys(PALETTE) as PaletteColorName[];

interface ColorGridProps {
  value: string;
  onChange(color: string): void;
}

export function ColorGrid({ value, onChange }: ColorGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('common.color')} style={styles.grid}>
      {COLOR_NAMES.map(name => (
        <Touchable
          key={name}
          label={t(`common.colors.${name}`)}
          role="radio"
          aria-checked={PALETTE[name] === value}
          onPress={() => onChange(PALETTE[name])}
          style={styles.cell}
        >
          <View style={[styles.swatch, { backgroundColor: PALETTE[name] }]}>
            {PALETTE[name] === value && <Icon name="checkmark" size={22} color="onHeader" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { alignItems: 'center', justifyContent: 'center', width: '16.66%', height: 48 },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.chip,
    height: sizes.chip,
    borderRadius: radii.pill,
  },
});
