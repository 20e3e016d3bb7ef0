import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type RefreshControlProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/state/useIsOnline';

import { OfflineBanner } from './Banner';
import { Column } from './Stack';
import { useTheme } from './ThemeProvider';
import { SCREEN_MARGIN, spacing } from './tokens';

const FOOTER_PADDING = spacing.md;

export interface ScreenProps {
  header?: ReactNode;
  /** Buttons in a bar at the bottom, which rises with the keyboard. */
  footer?: ReactNode;
  /** False when the content pads the bottom safe area itself. */
  hasBottomInset?: boolean;
  children?: ReactNode;
  testID?: string;
}

/** Safe areas, header, offline banner and footer around unpadded content, such as a list. */
export function Screen({ header, footer, hasBottomInset = true, children, testID }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasBottomInset && !isInTab ? insets.bottom : 0;
  const frame = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: footer ? 0 : bottomInset,
  };
  const footerSurface = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: bottomInset + FOOTER_PADDING,
  };
  return (
    <View testID={testID} style={[styles.fill, frame]}>
      {header}
      <OfflineBanner />
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View style={[styles.footer, footerSurface]}>{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** Returns the `refreshControl` of a list. Its spinner shows only for the user's own pull. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOffline = !useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && !isOffline}
        onRefresh={() => void refreshContent()}
        tintColor={colors.textMuted}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surfaceRaised}
      />
    )
  );
}

interface ScrollContentProps {
  onRefresh?: () => unknown;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Padded scrolling content, for use inside `Screen` or `QueryView`. */
export function ScrollContent({ onRefresh, contentStyle, children }: ScrollContentProps) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

interface FormScreenProps extends ScreenProps {
  contentStyle?: StyleProp<ViewStyle>;
}

/** A `Screen` whose padded content scrolls the focused field above the keyboard and footer. */
export function FormScreen({ contentStyle, children, footer, ...screenProps }: FormScreenProps) {
  // Errors, warnings and large text make the footer taller.
  const [footerHeight, setFooterHeight] = useState(0);
  const measuredFooter = footer && (
    <Column
      gap="sm"
      testID="form-footer"
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </Column>
  );
  return (
    <Screen {...screenProps} footer={measuredFooter}>
      <KeyboardAwareScrollView
        testID="form-content"
        bottomOffset={spacing.xxl + (footer ? footerHeight + 2 * FOOTER_PADDING : 0)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.form, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { borderTopWidth: 1, padding: FOOTER_PADDING, gap: spacing.sm },
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
    gap: spacing.md,
  },
  form: { gap: spacing.lg },
});
