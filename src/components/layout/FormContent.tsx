import {
  createContext,
  memo,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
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

const SlotContext = createContext<Pick<FormContentProps, 'children' | 'footer'>>({});

function Slot({ name }: { name: 'children' | 'footer' }): ReactNode {
  return useContext(SlotContext)[name];
}

const KeyboardFrame = memo(function KeyboardFrameView({
  hasFooter,
  contentContainerStyle,
  ...scrollProps
}: Omit<FormContentProps, 'children' | 'footer'> & { hasFooter: boolean }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = useContentPadding();
  const [footerHeight, setFooterHeight] = useState(0);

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
      >
        <Slot name="children" />
      </KeyboardAwareScrollView>
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          >
            <Slot name="footer" />
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
});

/** The scrolling body of a form. It keeps the focused field above the keyboard and the footer. */
export function FormContent({ children, footer, ...frameProps }: FormContentProps): ReactElement {
  // As props, the content would render the frame's animated views again on each key press.
  return (
    <SlotContext value={{ children, footer }}>
      <KeyboardFrame {...frameProps} hasFooter={Boolean(footer)} />
    </SlotContext>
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
