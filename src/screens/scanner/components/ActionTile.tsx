import type { ReactElement } from 'react';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { COMPACT_FONT_SCALE, createThemedStyles, radii, spacing } from '../../../theme';
import type { IconName } from '../../../types/icon';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.tile}>
      <Icon name={icon} color="text" />
      <Text
        variant="caption"
        weight="semibold"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
