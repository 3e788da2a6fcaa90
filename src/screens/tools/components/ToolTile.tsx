import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import {
  applyOpacity,
  COMPACT_FONT_SCALE,
  createThemedStyles,
  radii,
  shadows,
  spacing,
} from '../../../theme';
import type { IconName } from '../../../types/icon';

const WATERMARK_OPACITY = 0.09;

interface ToolTileProps {
  route: 'Discount' | 'Split' | 'Converter' | 'Scanner';
  icon: IconName;
  tint: string;
}

export function ToolTile({ route, icon, tint }: ToolTileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const title = t(`tools.tiles.${route}.title`);
  const description = t(`tools.tiles.${route}.description`);
  return (
    <Touchable
      label={`${title}, ${description}`}
      onPress={() => navigation.navigate(route)}
      style={[styles.tile, fontScale > COMPACT_FONT_SCALE && styles.fullWidth]}
    >
      <View style={styles.watermark}>
        <Icon name={icon} size={100} tint={applyOpacity(tint, WATERMARK_OPACITY)} />
      </View>
      <View style={[styles.icon, { backgroundColor: tint }]}>
        <Icon name={icon} size={25} color="onHeader" />
      </View>
      <Text variant="section">{title}</Text>
      <Text variant="caption" color="textSubtle">
        {description}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 2,
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  fullWidth: { flexBasis: '100%' },
  watermark: { position: 'absolute', top: -spacing.md, right: -spacing.lg },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    marginBottom: spacing.lg,
    borderRadius: radii.card,
  },
}));
