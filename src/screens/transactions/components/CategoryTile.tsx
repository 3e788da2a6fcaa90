import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { COMPACT_FONT_SCALE, radii } from '../../../theme';
import type { Category } from '../../../types/category';

interface CategoryTileProps extends Pick<Category, 'name' | 'icon' | 'color'> {
  /** Omitted for a tile that is a plain button. */
  isSelected?: boolean;
  onPress(): void;
}

export function CategoryTile({
  name,
  icon,
  color,
  isSelected,
  onPress,
}: CategoryTileProps): ReactElement {
  return (
    <Touchable
      label={name}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.ring, isSelected && { borderColor: color }]}>
        <IconCircle icon={icon} tint={color} size={44} isSolid={isSelected} />
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'text' : 'textMuted'}
        align="center"
        numberOfLines={name.includes(' ') ? 2 : 1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', width: '25%' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.pill },
  name: { fontSize: 12, lineHeight: 15, letterSpacing: -0.3 },
});
