import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { COMPACT_FONT_SCALE, spacing } from '../../../theme';
import { useDraftSelector } from '../hooks/useNoteDraft';
import type { NoteDraft } from '../NoteDraft';

const INDICATORS = {
  blank: null,
  emptied: null,
  deleted: null,
  pending: { icon: null, color: 'onHeaderMuted', labelKey: 'notes.saving' },
  saved: { icon: 'checkmark', color: 'onHeaderMuted', labelKey: 'notes.saved' },
  failed: { icon: 'alert-circle', color: 'onHeaderError', labelKey: 'notes.notSaved' },
} as const;

export function SaveIndicator({ draft }: { draft: NoteDraft }): ReactElement | null {
  const { t } = useTranslation();
  const indicator = useDraftSelector(draft, state => INDICATORS[state.saveStatus]);
  return (
    indicator && (
      <View style={styles.indicator}>
        {indicator.icon && <Icon name={indicator.icon} size={14} color={indicator.color} />}
        <Text
          variant="caption"
          color={indicator.color}
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {t(indicator.labelKey)}
        </Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
