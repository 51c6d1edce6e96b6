import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { createStyles, sizes, spacing, type Spacing } from '@/theme';
import { OfflineBanner } from './OfflineBanner';

/** The frame of every screen: it clears the status bar and the keyboard, and shows the offline banner. */
export function Screen({ header, children }: PropsWithChildren<{ header?: ReactNode }>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <OfflineBanner />
      {children}
    </KeyboardAvoidingView>
  );
}

/** The height at the bottom of the screen that the tab bar or the home indicator covers. */
export function useBottomInset() {
  const isInTab = use(TabBarLayoutContext) !== undefined;
  const insets = useSafeAreaInsets();
  if (useIsKeyboardVisible()) return 0;
  return isInTab ? sizes.tabBarOverlap : insets.bottom + spacing.sm;
}

/** Scrolling content, with an optional `footer` pinned below it. */
export function ScreenBody({
  footer,
  gap = 'md',
  children,
}: PropsWithChildren<{ footer?: ReactNode; gap?: Spacing }>) {
  const styles = useStyles();
  const bottomPadding = { paddingBottom: useBottomInset() + spacing.sm };
  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { gap: spacing[gap] }, !footer && bottomPadding]}
      >
        {children}
      </ScrollView>
      {footer ? <View style={[styles.footer, bottomPadding]}>{footer}</View> : null}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
