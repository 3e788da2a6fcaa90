import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { useContentPadding } from './useContentPadding';

interface FormContentProps extends ScrollViewProps {
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** The scrolling body of a form. It keeps the focused field above the keyboard and the footer. */
export function FormContent({
  footer,
  contentContainerStyle,
  ...scrollProps
}: FormContentProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = useContentPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);

  return (
    <>
      <KeyboardAwareScrollView
        {...scrollProps}
        bottomOffset={(hasFooter ? footerHeight - insets.bottom : 0) + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          padding,
          hasFooter && styles.contentAboveFooter,
          contentContainerStyle,
        ]}
      />
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { flexGrow: 1, gap: spacing.md },
  contentAboveFooter: { paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
}));
