import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme, type ColorToken } from '../../theme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { BareInput } from './BareInput';
import { getCaretProps } from './getCaretProps';

/** Each word becomes one SQL condition, so the length is bounded. */
const MAX_QUERY_LENGTH = 200;

const VARIANTS = {
  header: { background: 'headerPanel', text: 'onHeader', placeholder: 'onHeaderMuted' },
  surface: { background: 'surfaceMuted', text: 'text', placeholder: 'textSubtle' },
} satisfies Record<string, Record<string, ColorToken>>;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  variant?: keyof typeof VARIANTS;
  autoFocus?: boolean;
}

export function SearchField({ variant = 'header', ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { background, text, placeholder } = VARIANTS[variant];
  return (
    <View style={[styles.field, { backgroundColor: colors[background] }]}>
      <Icon name="search" size={18} color={placeholder} />
      <BareInput
        {...inputProps}
        placeholder={inputProps.label}
        placeholderTextColor={colors[placeholder]}
        {...getCaretProps(colors[text])}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        style={[styles.input, { color: colors[text] }]}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color={placeholder}
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.md + 2,
    borderRadius: radii.field,
  },
  input: { flex: 1, minHeight: sizes.touchTarget, fontSize: 14 },
});
